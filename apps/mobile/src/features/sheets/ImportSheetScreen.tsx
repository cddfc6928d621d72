import type { ImportReport } from '@seller-console/domain/sheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Screen, Text } from '@/components';
import { ProgressBar } from '@/components/ProgressBar';
import { FooterButton } from '@/components/ScreenButtons';
import { useFormat } from '@/hooks/useFormat';
import { messageOf } from '@/services/i18n';
import { goBack, open } from '@/services/navigation';
import { ColumnMatcher } from './ColumnMatcher';
import { ImportIntro } from './ImportIntro';
import { PreviewCard } from './PreviewCard';
import { ReportRows } from './ReportRows';
import { useSheetImport, type ImportProgress, type SheetImport } from './useSheetImport';

/** The part of the bar that the upload fills. Storing the rows fills the rest. */
const UPLOAD_SHARE = 0.3;

function ProgressCard({ fileName, progress }: { fileName: string; progress: ImportProgress }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const [label, share] =
    'uploaded' in progress
      ? [t(progress.uploaded < 1 ? 'sheets.uploading' : 'sheets.checking'), progress.uploaded * UPLOAD_SHARE]
      : [
          t('sheets.storing', { done: number(progress.done), total: number(progress.total) }),
          UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * progress.done) / progress.total,
        ];
  return (
    <Card title={fileName} icon="document-text-outline" tone="green">
      <ProgressBar label={label} share={share} />
      <Text ink="muted" aria-live="polite">
        {label}
      </Text>
    </Card>
  );
}

function Finished({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const counts = {
    created: number(report.created),
    updated: number(report.updated),
    rejected: number(report.rejected.length),
  };
  return (
    <Notice
      tone="green"
      icon="checkmark-circle-outline"
      title={t('sheets.done')}
      message={t('sheets.doneSummary', counts)}
    />
  );
}

function ReportButtons({ sheet, report }: { sheet: SheetImport; report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const count = report.created + report.updated;
  if (!sheet.stored) {
    const label = t('sheets.apply', { count, products: number(count) });
    return <FooterButton label={label} writes="owner" disabled={count === 0} onPress={sheet.apply} />;
  }
  return (
    <>
      <FooterButton
        kind={report.created > 0 ? 'outline' : 'primary'}
        label={t('common.done')}
        onPress={goBack}
      />
      {report.created > 0 && (
        <FooterButton label={t('sheets.openDrafts')} onPress={() => open('Products', { filter: 'draft' })} />
      )}
    </>
  );
}

export default function ImportSheetScreen(): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetImport();
  const { fileName, report, layout, error, progress } = sheet;
  const [matching, setMatching] = useState<ImportReport>();
  const header = { title: t('sheets.title'), subtitle: fileName ?? t('sheets.subtitle') };

  if (report && report !== matching) {
    return (
      <Screen {...header} body="fill" footer={<ReportButtons sheet={sheet} report={report} />}>
        <ReportRows report={report}>
          {sheet.stored ? (
            <Finished report={report} />
          ) : (
            <PreviewCard sheet={sheet} report={report} onMatchColumns={() => setMatching(report)} />
          )}
        </ReportRows>
      </Screen>
    );
  }
  return (
    <Screen {...header} body="form">
      {fileName === undefined && <ImportIntro onPick={sheet.pickFile} />}
      {fileName !== undefined && progress && <ProgressCard fileName={fileName} progress={progress} />}
      {error && (
        <Notice
          tone={sheet.needsColumns ? 'amber' : 'red'}
          icon="alert-circle-outline"
          message={messageOf(error)}
        />
      )}
      {layout && <ColumnMatcher layout={layout} onDone={(columns) => sheet.preview({ columns })} />}
      {error && (
        <Row wrap>
          <Button
            grow
            kind="outline"
            label={t('sheets.chooseAnother')}
            writes="owner"
            onPress={sheet.pickFile}
          />
          {!layout && (
            <Button grow label={t('common.retry')} writes="owner" onPress={() => sheet.preview()} />
          )}
        </Row>
      )}
    </Screen>
  );
}
