import { today } from '@seller-console/domain';
import { sheetApi } from '@seller-console/domain/sheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/ScreenButtons';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { saveCsv } from '@/services/documents';
import { open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';

/** Export and Import, for a screen's header. */
export function SheetButtons(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSeller();
  const download = useTask(async () =>
    saveCsv(`products-${today(timeZone)}.csv`, String(await api(sheetApi.export, {}))),
  );
  return (
    <>
      <HeaderButton
        icon="download-outline"
        label={t('sheets.export')}
        writes="anyone"
        disabled={download.busy}
        onPress={download.start}
      />
      <HeaderButton
        icon="cloud-upload-outline"
        label={t('sheets.import')}
        writes="owner"
        onPress={() => open('ImportSheet')}
      />
    </>
  );
}
