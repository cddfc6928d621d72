import type { ReactElement } from 'react';
import { Fact } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** The API's amount with its sign turned, as text throughout so that no digit is lost. */
function negated(amount: string): string {
  if (amount.startsWith('-')) return amount.slice(1);
  return /[1-9]/.test(amount) ? `-${amount}` : amount;
}

/** One step of a sum. A step that is `less` shows with its minus sign, so the column adds up as it reads. */
export function Step(props: {
  label: string;
  amount: string;
  less?: boolean;
  total?: boolean;
}): ReactElement {
  const { label, amount, less, total } = props;
  const value = useFormat().money(less ? negated(amount) : amount);
  return <Fact label={label} value={value} total={total} />;
}
