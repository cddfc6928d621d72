import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, Row, Text } from '@/components';
import { CodeForm } from './CodeForm';
import { PasswordForm } from './PasswordForm';
import { WelcomeFrame } from './WelcomeFrame';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [way, setWay] = useState<'login' | 'register' | 'verify' | 'reset'>('login');
  const [email, setEmail] = useState('');
  const address = { email, onEmail: setEmail };
  return (
    <WelcomeFrame title={t(`accounts.titles.${way}`)}>
      {way === 'login' || way === 'register' ? (
        <PasswordForm key={way} way={way} {...address} />
      ) : (
        <CodeForm way={way} {...address} />
      )}
      {way === 'login' && (
        <>
          <Button
            kind="outline"
            icon="mail-outline"
            label={t('accounts.useCode')}
            onPress={() => setWay('verify')}
          />
          <Button kind="plain" label={t('accounts.forgot')} onPress={() => setWay('reset')} />
        </>
      )}
      <Divider />
      {way === 'login' ? (
        <Row wrap justify="center" gap="none">
          <Text ink="muted">{t('accounts.noAccount')}</Text>
          <Button kind="plain" label={t('accounts.create')} onPress={() => setWay('register')} />
        </Row>
      ) : (
        <Button
          kind="plain"
          icon="arrow-back"
          label={t('accounts.backToSignIn')}
          onPress={() => setWay('login')}
        />
      )}
    </WelcomeFrame>
  );
}
