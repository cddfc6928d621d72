import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** Words a number of units or lines, with the device's separators. */
export function useCounted(): (what: 'units' | 'lines', count: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (what, count) => t(`orders.${what}`, { count, shown: format.number(count) });
}
