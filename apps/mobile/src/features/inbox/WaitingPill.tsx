import type { Instant } from '@seller-console/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useMinuteTick } from '@/hooks/useMinuteTick';

const LATE_AFTER_MS = 24 * 3_600_000;

export function WaitingPill({ since }: { since: Instant }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  useMinuteTick();
  const late = Date.now() - Date.parse(since) >= LATE_AFTER_MS;
  return (
    <Pill
      icon="time-outline"
      tone={late ? 'red' : 'amber'}
      label={t('inbox.waiting', { time: format.since(since) })}
    />
  );
}
