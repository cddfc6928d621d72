import type { ReactElement } from 'react';
import { Skeleton } from '@/components';

export default function RegistrationScreen(): ReactElement {
  return <Skeleton />;
}
