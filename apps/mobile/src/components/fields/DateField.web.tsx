import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateFieldProps } from './DateField';
import { Field, useFieldStyles } from './Field';

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { paddingHorizontal, paddingVertical, lineHeight, ...box } = StyleSheet.flatten<
    Record<string, unknown>
  >([styles.box, styles.text, Boolean(field.error) && styles.invalid]);
  const colorScheme = useTheme().dark ? 'dark' : 'light';
  const style: CSSProperties = {
    ...box,
    colorScheme,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    width: '100%',
    paddingInline: space.md,
  };
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        max="2199-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
