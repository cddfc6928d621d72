import { deviceLocale } from '@/lib/device-locale';

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export const withCount = ({ label, count }: Option<unknown>): string =>
  count === undefined ? label : `${label} (${count.toLocaleString(deviceLocale().tag)})`;
