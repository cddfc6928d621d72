import { sheetField, type ImportReport } from '@seller-console/domain/sheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '@/components';
import { Chips, Toggle } from '@/components/choices';
import { Field } from '@/components/fields';
import type { SheetImport } from './useSheetImport';

interface PreviewProps {
  sheet: SheetImport;
  report: ImportReport;
  onMatchColumns(): void;
}

/** How the file was read, and the questions that it leaves to the seller. */
export function PreviewCard({ sheet, report, onMatchColumns }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const { decimalMark, recount = false } = sheet.choices;
  const matched = sheetField.options.filter((field) => field in report.layout.columns);
  const marks = [
    { value: '.', label: t('sheets.mark.point') },
    { value: ',', label: t('sheets.mark.comma') },
  ] as const;
  return (
    <Card title={sheet.fileName} icon="document-text-outline" tone="green">
      <Column gap="xxs">
        <Text>
          {t('sheets.columns.matched', {
            fields: matched.map((field) => t(`sheets.fields.${field}`)).join(', '),
          })}
        </Text>
        {report.unchanged > 0 && <Text>{t('sheets.unchanged', { count: report.unchanged })}</Text>}
        {report.rejected.length > 0 && (
          <Text ink="red">{t('sheets.skipped', { count: report.rejected.length })}</Text>
        )}
      </Column>
      {(report.needsDecimalMark || decimalMark !== undefined) && (
        <Field label={t('sheets.mark.title')} hint={t('sheets.mark.hint')}>
          <Chips
            wrap
            label={t('sheets.mark.title')}
            options={marks}
            value={decimalMark}
            onChange={(mark) => sheet.preview({ decimalMark: mark })}
          />
        </Field>
      )}
      {(report.repeatedCounts > 0 || recount) && (
        <Toggle
          label={t('sheets.recount')}
          hint={t(recount ? 'sheets.recountOn' : 'sheets.recountHint')}
          writes="owner"
          value={recount}
          onChange={(on) => sheet.preview({ recount: on })}
        />
      )}
      <Row wrap>
        <Button kind="plain" label={t('sheets.columns.change')} onPress={onMatchColumns} />
        <Button kind="plain" label={t('sheets.chooseAnother')} writes="owner" onPress={sheet.pickFile} />
      </Row>
    </Card>
  );
}
