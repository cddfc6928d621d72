import type { ImportReport, RowChange, RowMessage } from '@seller-console/domain/sheets';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, EmptyState, Pill, Row, Text } from '@/components';
import { Chips } from '@/components/choices';
import { List } from '@/components/List';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const GROUPS = ['rejected', 'create', 'update', 'notices'] as const;
type Group = (typeof GROUPS)[number];
const TONES = { rejected: 'red', create: 'green', update: 'blue', notices: 'amber' } as const;

function rowsOf(report: ImportReport, group: Group): (RowChange | RowMessage)[] {
  if (group === 'rejected' || group === 'notices') return report[group];
  return report.changes.filter((change) => change.action === group);
}

function FieldChange({ field: name, from, to }: RowChange['fields'][number]): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const field = t(`sheets.fields.${name}`);
  function show(value: string): string {
    if (name === 'unitPrice') return format.money(value);
    return name === 'stock' ? format.number(Number(value)) : value || t('sheets.blank');
  }
  return (
    <Text>
      {from === null
        ? t('sheets.value', { field, to: show(to) })
        : t('sheets.change', { field, from: show(from), to: show(to) })}
    </Text>
  );
}

function ReportRow({ item, group }: { item: RowChange | RowMessage; group: Group }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={{ padding: space.md, gap: space.xs }}>
      <Row>
        <Pill tone={TONES[group]} label={t('sheets.row', { row: item.row })} />
        {'sku' in item && (
          <Text variant="caption" numberOfLines={1} grow>
            {item.sku}
          </Text>
        )}
      </Row>
      {'message' in item ? (
        <Text selectable>{item.message}</Text>
      ) : (
        <>
          <Text variant="strong">{item.name}</Text>
          <Row wrap gap="lg" style={{ rowGap: 0 }}>
            {item.fields.map((change) => (
              <FieldChange key={change.field} {...change} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

/** A report's rows by outcome, below `children`. Rejected rows come first, since they need the seller. */
export function ReportRows({
  report,
  children,
}: {
  report: ImportReport;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const counts = {
    rejected: report.rejected.length,
    create: report.created,
    update: report.updated,
    notices: report.notices.length,
  };
  const [group, setGroup] = useState<Group>(GROUPS.find((each) => counts[each] > 0) ?? 'update');
  const items = useMemo(
    () => rowsOf(report, group).map((item, at) => ({ ...item, id: `${group}${at}` })),
    [report, group],
  );
  const options = GROUPS.filter((value) => counts[value] > 0).map((value) => ({
    value,
    label: t(`sheets.groups.${value}`),
    count: counts[value],
  }));
  const unlisted = counts[group] - items.length;
  return (
    <List
      source={{ items, data: report, error: null, refetch: () => undefined }}
      row={(item) => <ReportRow item={item} group={group} />}
      empty={<EmptyState icon="checkmark-done-outline" title={t('sheets.noRows')} />}
      ListHeaderComponent={
        <Column style={{ paddingVertical: space.xs }}>
          {children}
          {options.length > 0 && (
            <Chips wrap label={t('sheets.outcome')} options={options} value={group} onChange={setGroup} />
          )}
        </Column>
      }
      ListFooterComponent={
        unlisted > 0 ? (
          <Text ink="muted" align="center" style={{ padding: space.md }}>
            {t('sheets.more', { more: number(unlisted) })}
          </Text>
        ) : null
      }
    />
  );
}
