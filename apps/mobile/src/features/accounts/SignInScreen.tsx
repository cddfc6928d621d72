import type { ReactElement } from 'react';
import { Skeleton } from '@/components';

export default function SignInScreen(): ReactElement {
  return <Skeleton />;
}
