import {
  sheetField,
  type ColumnChoices,
  type SheetField,
  type SheetLayout,
} from '@seller-console/domain/sheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '@/components';
import { SelectField } from '@/components/fields';

const ABSENT = -1;

export function ColumnMatcher({
  layout,
  onDone,
}: {
  layout: SheetLayout;
  onDone(columns: ColumnChoices): void;
}): ReactElement {
  const { t } = useTranslation();
  const [columns, setColumns] = useState<ColumnChoices>(layout.columns);
  const options = layout.headings.map(({ title: written, sample }, value) => {
    const title = written || t('sheets.columns.untitled', { number: value + 1 });
    return { value, label: sample ? t('sheets.columns.withSample', { title, sample }) : title };
  });

  /** Every field gets an answer, so that the server guesses none; a column serves one field only. */
  function withChoice(chosen: SheetField | null, at: number): ColumnChoices {
    const columnOf = (field: SheetField): ColumnChoices[SheetField] => {
      if (field === chosen) return at === ABSENT ? null : at;
      return columns[field] === at ? null : (columns[field] ?? null);
    };
    return Object.fromEntries(sheetField.options.map((field) => [field, columnOf(field)]));
  }

  return (
    <Card title={t('sheets.columns.title')} icon="git-compare-outline" tone="purple">
      {sheetField.options.map((field) => (
        <SelectField
          key={field}
          label={t(`sheets.fields.${field}`)}
          options={
            field === 'sku' ? options : [{ value: ABSENT, label: t('sheets.columns.none') }, ...options]
          }
          value={columns[field] ?? ABSENT}
          onChange={(at) => setColumns(withChoice(field, Number(at)))}
        />
      ))}
      <Button
        label={t('sheets.columns.check')}
        writes="owner"
        disabled={columns.sku == null}
        onPress={() => onDone(withChoice(null, ABSENT))}
      />
    </Card>
  );
}
