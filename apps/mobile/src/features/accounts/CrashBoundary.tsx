import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Row } from '@/components';
import { reportCrash } from '@/services/crash-reports';
import { navigationRef, open } from '@/services/navigation';
import { useSession } from '@/services/session-store';

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const hasHome = useSession((session) => Boolean(session.account?.seller));
  const goHome = (): void => {
    if (navigationRef.isReady()) open('Home');
    onRetry();
  };
  const ways = (
    <Row wrap justify="center">
      <Button kind="outline" label={t('common.retry')} onPress={onRetry} />
      {hasHome && <Button label={t('accounts.crash.home')} onPress={goHome} />}
    </Row>
  );
  return (
    <Column grow justify="center" role="alert">
      <EmptyState
        icon="warning-outline"
        tone="red"
        title={t('accounts.crash.title')}
        hint={t('accounts.crash.hint')}
        action={ways}
      />
    </Column>
  );
}

/** Keeps one screen's fault from blanking the whole app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ crashed: false })} />;
  }
}
