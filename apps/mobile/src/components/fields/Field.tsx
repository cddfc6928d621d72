import type { ReactElement, ReactNode } from 'react';
import { radius, size, space } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { themedStyles } from '@/hooks/useTheme';
import { messageOf } from '@/services/i18n';
import { Column } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a wrapping row with other fields. On a small phone each gets a line. */
  grow?: boolean;
}

export function Field({
  label,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" grow={grow} style={grow && { minWidth: 136 }}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" ink="red" role="alert">
          {messageOf(error)}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
}

export const useFieldStyles = themedStyles((theme) => ({
  box: {
    minHeight: size.touch,
    borderWidth: 1,
    borderColor: theme.controlBorder,
    borderRadius: radius.control,
    backgroundColor: theme.field,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  text: { ...typography.input, color: theme.strong },
  invalid: { borderColor: theme.tones.red.text },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
