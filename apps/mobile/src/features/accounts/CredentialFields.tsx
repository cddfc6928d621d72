import { CODE_DIGITS } from '@seller-console/domain/accounts';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components';
import { Field, TextField, useFieldStyles } from '@/components/fields';
import { BareInput } from '@/components/fields/BareInput';
import { size } from '@/constants/theme';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & { label?: string };

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField label={t('accounts.email')} inputMode="email" autoComplete="email" {...verbatim} {...props} />
  );
}

/** The address is kept above the sign-in forms, so that it survives a change of mind. */
export interface AddressProps {
  email: string;
  onEmail(email: string): void;
}

export function UsernameField({
  onChange,
  onEmail,
  ...props
}: Props & Pick<AddressProps, 'onEmail'>): ReactElement {
  function change(text: string): void {
    onChange(text);
    onEmail(text);
  }
  return <EmailField autoComplete="username" onChange={change} {...props} />;
}

export function PasswordField({
  label,
  hint,
  error,
  onChange,
  ...input
}: Props & { label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [shown, setShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={{ justifyContent: 'center' }}>
        <BareInput
          aria-label={label}
          secureTextEntry={!shown}
          autoComplete="current-password"
          onChangeText={onChange}
          style={[styles.box, styles.text, Boolean(error) && styles.invalid, { paddingRight: size.touch }]}
          {...verbatim}
          {...input}
        />
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'accounts.hidePassword' : 'accounts.showPassword')}
          onPress={() => setShown(!shown)}
          style={{ position: 'absolute', right: 0 }}
        />
      </View>
    </Field>
  );
}

/** A pasted code often brings spaces with it. */
export function CodeField({ onChange, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('accounts.code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      onChange={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_DIGITS))}
      {...props}
    />
  );
}
