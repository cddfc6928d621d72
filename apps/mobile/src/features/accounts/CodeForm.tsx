import { zodResolver } from '@hookform/resolvers/zod';
import { authApi, CODE_DIGITS } from '@seller-console/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components';
import { Bound } from '@/components/fields';
import { api } from '@/services/api';
import { signIn, tokenDelivery } from '@/services/session';
import { CodeSender } from './CodeSender';
import { CodeField, PasswordField, UsernameField, type AddressProps } from './CredentialFields';
import { PasswordManagerForm } from './PasswordManagerForm';
import { Submit, submitterOf } from './submitting';

type Way = 'verify' | 'reset';

const codeStepSchema = authApi.verify.body.extend({ password: authApi.reset.body.shape.password.optional() });

function AddressStep({
  email,
  onEmail,
  onSent,
}: AddressProps & { onSent(email: string): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(authApi.code.body), defaultValues: { email } });
  const submit = submitterOf(form, (body) => api(authApi.code, { body }).then(() => onSent(body.email)));
  return (
    <>
      <Text>{t('accounts.code.intro', { digits: CODE_DIGITS })}</Text>
      <Bound control={form.control} name="email">
        {(field) => (
          <UsernameField {...field} onEmail={onEmail} enterKeyHint="send" onSubmitEditing={submit} />
        )}
      </Bound>
      <Submit control={form.control} label={t('accounts.code.send')} onPress={submit} />
    </>
  );
}

function CodeStep({ way, email }: { way: Way; email: string }): ReactElement {
  const { t } = useTranslation();
  const resetting = way === 'reset';
  const form = useForm({
    resolver: zodResolver(codeStepSchema),
    defaultValues: { email, code: '', password: resetting ? '' : undefined },
  });
  const submit = submitterOf(form, async ({ password, ...proof }) => {
    const body = { ...proof, ...tokenDelivery };
    await signIn(
      await (password ? api(authApi.reset, { body: { ...body, password } }) : api(authApi.verify, { body })),
    );
  });
  return (
    <PasswordManagerForm username={email} onSubmit={submit}>
      <Bound control={form.control} name="code">
        {(field) => <CodeField {...field} autoFocus onSubmitEditing={submit} />}
      </Bound>
      {resetting && (
        <Bound control={form.control} name="password">
          {(field) => (
            <PasswordField
              {...field}
              label={t('accounts.newPassword')}
              hint={t('accounts.passwordHint')}
              autoComplete="new-password"
              onSubmitEditing={submit}
            />
          )}
        </Bound>
      )}
      <Submit
        control={form.control}
        label={t(resetting ? 'accounts.code.setPassword' : 'accounts.signIn')}
        onPress={submit}
      />
    </PasswordManagerForm>
  );
}

export function CodeForm({ way, ...address }: AddressProps & { way: Way }): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  if (!sentTo) return <AddressStep {...address} onSent={setSentTo} />;
  return (
    <>
      <CodeSender email={sentTo} alreadySent>
        <CodeStep way={way} email={sentTo} />
      </CodeSender>
      {way === 'verify' && <Text variant="caption">{t('accounts.code.endsPassword')}</Text>}
      <Button kind="plain" label={t('accounts.code.otherAddress')} onPress={() => setSentTo(undefined)} />
    </>
  );
}
