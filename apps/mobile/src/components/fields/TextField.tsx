import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { size, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { BareInput } from './BareInput';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange'> {
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  onChange,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <BareInput
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={useTheme().muted}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

/** `label` is both the placeholder and the accessible name. */
export function SearchField({ label, value, onChange, grow, ...input }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const theme = useTheme();
  return (
    <View style={[{ justifyContent: 'center' }, grow && { flex: 1 }]}>
      <BareInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        placeholderTextColor={theme.muted}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        enterKeyHint="search"
        style={[
          styles.box,
          styles.text,
          {
            backgroundColor: theme.card,
            borderColor: theme.border,
            paddingLeft: 38,
            paddingRight: value ? size.touch : space.sm,
          },
        ]}
        {...input}
      />
      <View style={{ position: 'absolute', left: space.md, pointerEvents: 'none' }}>
        <Icon name="search-outline" size={18} />
      </View>
      {Boolean(value) && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={{ position: 'absolute', right: 0 }}
        />
      )}
    </View>
  );
}
