import { addDays, today } from '@seller-console/domain';
import type { StatementRange } from '@seller-console/domain/payments';
import { periodStart } from '@seller-console/domain/statistics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row } from '@/components';
import { Segments } from '@/components/choices';
import { DateField } from '@/components/fields';
import { useSeller } from '@/services/session-store';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
type Preset = (typeof PRESETS)[number];

export function presetRange(preset: Preset, timeZone: string): StatementRange {
  const now = today(timeZone);
  const unit = preset.endsWith('Month') ? 'month' : 'year';
  return preset.startsWith('this')
    ? { from: periodStart(unit, now), to: now }
    : { from: periodStart(unit, now, -1), to: addDays(periodStart(unit, now), -1) };
}

interface StatementDaysProps {
  range: StatementRange;
  errors: Partial<Record<keyof StatementRange, string>>;
  onChange(range: StatementRange): void;
}

export function StatementDays({ range, errors, onChange }: StatementDaysProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSeller();
  // In January this month is also this year, so the chip that was pressed is preferred.
  const [pressed, setPressed] = useState<Preset>('thisMonth');
  const matches = (preset: Preset): boolean => {
    const { from, to } = presetRange(preset, timeZone);
    return from === range.from && to === range.to;
  };
  return (
    <>
      <Segments
        label={t('payments.statement.period')}
        options={PRESETS.map((value) => ({ value, label: t(`payments.statement.${value}`) }))}
        value={[pressed, ...PRESETS].find(matches)}
        onChange={(preset) => {
          setPressed(preset);
          onChange(presetRange(preset, timeZone));
        }}
      />
      <Card>
        <Row wrap align="flex-start">
          {(['from', 'to'] as const).map((end) => (
            <Column key={end} style={{ flexGrow: 1, flexBasis: 156 }}>
              <DateField
                label={t(`payments.statement.${end}`)}
                value={range[end]}
                error={errors[end]}
                onChange={(date) => onChange({ ...range, [end]: date })}
              />
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}
