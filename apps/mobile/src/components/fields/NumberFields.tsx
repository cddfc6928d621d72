import { currencyScale, formatDecimal, readTypedNumber, scaleDecimal } from '@seller-console/domain/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLocale } from '@/lib/device-locale';
import { useSeller } from '@/services/session-store';
import { TextField, type TextFieldProps } from './TextField';

type NumberProps<Value> = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: Value;
  onChange(value: Value): void;
};

/** Holds the text as typed and hands on whole units: NaN while the text is empty or unclear. */
function UnitsField({
  value,
  onChange,
  scale,
  error,
  ...field
}: NumberProps<number> & { scale: number }): ReactElement {
  const { t } = useTranslation();
  const { mark } = deviceLocale();
  const unitsOf = (text: string): number => {
    const reading = readTypedNumber(text, mark, scale);
    return reading.ok ? reading.units : NaN;
  };
  const write = (units: number): string =>
    Number.isSafeInteger(units) ? formatDecimal(units, scale).replace('.', mark) : '';
  const [typed, setTyped] = useState(() => write(value));
  // A value set from outside, such as a cap or a reset, replaces the text.
  const text = Object.is(unitsOf(typed), value) ? typed : write(value);

  const reading = readTypedNumber(text, mark, scale);
  const example = write(1234 * 10 ** scale);
  const fault = reading.ok
    ? undefined
    : scale === 0
      ? t('common.typing.whole')
      : t(`common.typing.${reading.fault}`, { scale, example });
  return (
    <TextField
      inputMode={scale === 0 ? 'numeric' : 'decimal'}
      maxLength={24}
      value={text}
      error={error && (fault ?? error)}
      onChange={(next) => {
        setTyped(next);
        onChange(unitsOf(next));
      }}
      {...field}
    />
  );
}

/** A whole number, or NaN. */
export function QuantityField(props: NumberProps<number>): ReactElement {
  return <UnitsField scale={0} {...props} />;
}

/** The API's decimal string, or "". It has the currency's decimals unless given a `scale`, as for a percentage. */
export function AmountField({
  value,
  onChange,
  scale,
  ...field
}: NumberProps<string> & { scale?: number }): ReactElement {
  const { currency } = useSeller();
  const decimals = scale ?? currencyScale(currency);
  const change = (units: number): void => onChange(Number.isNaN(units) ? '' : formatDecimal(units, decimals));
  return (
    <UnitsField scale={decimals} value={scaleDecimal(value, decimals) ?? NaN} onChange={change} {...field} />
  );
}
