import { countryName, today } from '@seller-console/domain';
import { orderApi } from '@seller-console/domain/orders';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, Column, IconButton, Row, Text } from '@/components';
import { SearchField } from '@/components/fields';
import { useFormat } from '@/hooks/useFormat';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { saveCsv } from '@/services/documents';
import { useSeller } from '@/services/session-store';
import { useShortcuts } from '../useShortcuts';
import { FilterSheet } from './FilterSheet';
import { NO_NARROWING, type OrderView } from './useOrderView';

export function SearchBar({ view }: { view: OrderView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useSeller();
  const field = useRef<TextInput>(null);
  const [filtering, setFiltering] = useState(false);
  useShortcuts({ '/': () => field.current?.focus() });

  const exporting = useTask(async () =>
    saveCsv(
      `orders-${view.segment}-${today(timeZone)}.csv`,
      (await api(orderApi.export, { query: view.filter })) as string,
    ),
  );

  const { from, to, country } = view.filter;
  const applied = [
    from && t('orders.filter.since', { date: format.date(from) }),
    to && t('orders.filter.until', { date: format.date(to) }),
    country && countryName(country),
  ].filter(Boolean);

  return (
    <Column gap="none">
      <Row>
        <SearchField grow ref={field} label={t('orders.search')} {...view.search} />
        <IconButton
          kind="outline"
          icon="options-outline"
          label={t('orders.filter.title')}
          badge={applied.length}
          onPress={() => setFiltering(true)}
        />
        <IconButton
          kind="outline"
          icon="download-outline"
          writes="anyone"
          label={t('orders.export')}
          disabled={exporting.busy}
          onPress={exporting.start}
        />
      </Row>
      {applied.length > 0 && (
        <Row>
          <Text variant="caption" ink="body" grow>
            {applied.join(' · ')}
          </Text>
          <Button kind="plain" label={t('orders.filter.clear')} onPress={() => view.narrow(NO_NARROWING)} />
        </Row>
      )}
      {filtering && (
        <FilterSheet current={view.filter} onApply={view.narrow} onClose={() => setFiltering(false)} />
      )}
    </Column>
  );
}
