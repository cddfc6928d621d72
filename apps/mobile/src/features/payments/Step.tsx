import type { ReactElement } from 'react';
import { Fact } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** One step of a sum. A step that is `less` shows with its minus sign, so the column adds up as it reads. */
export function Step(props: {
  label: string;
  amount: string;
  less?: boolean;
  total?: boolean;
}): ReactElement {
  const { label, amount, less, total } = props;
  const { money, deduction } = useFormat();
  return <Fact label={label} value={less ? deduction(amount) : money(amount)} total={total} />;
}
