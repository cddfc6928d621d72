import { zodResolver } from '@hookform/resolvers/zod';
import { authApi } from '@seller-console/domain/accounts';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Bound } from '@/components/fields';
import { api } from '@/services/api';
import { signIn, tokenDelivery } from '@/services/session';
import { PasswordField, UsernameField, type AddressProps } from './CredentialFields';
import { PasswordManagerForm } from './PasswordManagerForm';
import { Submit, submitterOf } from './submitting';

export function PasswordForm({
  way,
  email,
  onEmail,
}: AddressProps & { way: 'login' | 'register' }): ReactElement {
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({ resolver: zodResolver(authApi[way].body), defaultValues: { email, password: '' } });
  const submit = submitterOf(form, async (values) =>
    signIn(await api(authApi[way], { body: { ...values, ...tokenDelivery } })),
  );
  const creating = way === 'register';
  return (
    <PasswordManagerForm onSubmit={submit}>
      <Bound control={form.control} name="email">
        {(field) => (
          <UsernameField
            {...field}
            onEmail={onEmail}
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </Bound>
      <Bound control={form.control} name="password">
        {(field) => (
          <PasswordField
            {...field}
            ref={passwordInput}
            label={t('accounts.password')}
            hint={creating ? t('accounts.passwordHint') : undefined}
            autoComplete={creating ? 'new-password' : 'current-password'}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        )}
      </Bound>
      <Submit
        control={form.control}
        label={t(creating ? 'accounts.create' : 'accounts.signIn')}
        onPress={submit}
      />
    </PasswordManagerForm>
  );
}
