import { invalidInput } from '@seller-console/domain';
import { statementApi, statementRange } from '@seller-console/domain/payments';
import type { LedgerKind, Statement, StatementLine } from '@seller-console/domain/payments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, EmptyState, Screen, Text, type IconName } from '@/components';
import { FooterButton } from '@/components/ScreenButtons';
import { SummaryAndList } from '@/components/SummaryAndList';
import type { ToneName } from '@/constants/theme';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useTask } from '@/hooks/useTask';
import { open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';
import { MoneyRow } from './MoneyRow';
import { describeOrder, exportStatement, printStatement } from './statement-documents';
import { presetRange, StatementDays } from './StatementDays';
import { Step } from './Step';

const KIND_LOOKS: Record<LedgerKind, { icon: IconName; tone: ToneName }> = {
  delivery: { icon: 'cube-outline', tone: 'green' },
  refund: { icon: 'arrow-undo-outline', tone: 'orange' },
  payout: { icon: 'business-outline', tone: 'navy' },
  payout_reversal: { icon: 'alert-circle-outline', tone: 'red' },
};

const NO_LINES = { data: [], items: [], error: null, refetch: () => undefined };

function Totals({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Step label={t('payments.statement.opening')} amount={statement.openingBalance} total />
      <Step label={t('payments.sales')} amount={statement.sales} />
      <Step label={t('payments.fees')} amount={statement.fees} less />
      <Step label={t('payments.refunds')} amount={statement.refunds} less />
      <Step label={t('payments.paidOut')} amount={statement.paidOut} less />
      <Divider />
      <Step label={t('payments.statement.closing')} amount={statement.closingBalance} total />
    </Card>
  );
}

function LineRow({ line }: { line: StatementLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = t(`payments.statement.kind.${line.kind}`);
  const order = describeOrder(line);
  return (
    <MoneyRow
      {...KIND_LOOKS[line.kind]}
      title={order ?? kind}
      detail={order ? `${format.date(line.date)} · ${kind}` : format.date(line.date)}
      amount={line.amount}
      onPress={() => {
        if (line.orderId) open('Order', { id: line.orderId });
        else if (line.payoutId) open('Payout', { id: line.payoutId });
      }}
    >
      <Text variant="caption">
        {t('payments.statement.balanceAfter', { amount: format.money(line.balance) })}
      </Text>
    </MoneyRow>
  );
}

export default function StatementScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { businessName, timeZone } = useSeller();
  const [range, setRange] = useState(() => presetRange('thisMonth', timeZone));
  const { error, success: enabled } = statementRange.safeParse(range);
  const { data: statement } = useApi(statementApi.summary, { query: range }, { enabled });
  const lines = useApiList(statementApi.lines, { query: range }, { enabled });

  const saving = useTask(() => exportStatement(range));
  const printing = useTask(() => printStatement(range, businessName, format));
  const button = { disabled: !enabled, writes: 'anyone' } as const;
  return (
    <Screen
      title={t('payments.statement.title')}
      body="fill"
      footer={
        <>
          <FooterButton
            {...button}
            kind="outline"
            icon="print-outline"
            label={t('payments.statement.print')}
            busy={printing.busy}
            onPress={printing.start}
          />
          <FooterButton
            {...button}
            icon="download-outline"
            label={t('payments.statement.export')}
            busy={saving.busy}
            onPress={saving.start}
          />
        </>
      }
    >
      <SummaryAndList
        summary={
          <>
            <StatementDays
              range={range}
              errors={(error && invalidInput(error).fields) ?? {}}
              onChange={setRange}
            />
            {statement && <Totals statement={statement} />}
          </>
        }
        listTitle={t('payments.statement.entries')}
        source={enabled ? lines : NO_LINES}
        row={(line: StatementLine) => <LineRow line={line} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('payments.statement.empty')}
            hint={t('payments.statement.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
