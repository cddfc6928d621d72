import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, EmptyState, Row } from '@/components';
import { HeaderButton } from '@/components/ScreenButtons';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';

const adding = { icon: 'add', writes: 'owner', onPress: () => open('ProductEditor', { id: 'new' }) } as const;
const importing = {
  icon: 'cloud-upload-outline',
  writes: 'owner',
  onPress: () => open('ImportSheet'),
} as const;

export function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  return (
    <>
      {desktop && <HeaderButton label={t('sheets.import')} {...importing} />}
      <HeaderButton kind="accent" label={t('products.add')} {...adding} />
    </>
  );
}

/** A desktop has these in its sidebar and its header. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const link = { kind: 'plain', style: { paddingHorizontal: 0 } } as const;
  return (
    <Row wrap gap="xs" justify="space-around">
      <Button
        {...link}
        icon="star-outline"
        label={t('common.nav.Featured')}
        onPress={() => open('Featured')}
      />
      <Button
        {...link}
        icon="layers-outline"
        label={t('common.nav.Inventory')}
        onPress={() => open('Inventory')}
      />
      <Button {...link} label={t('sheets.import')} {...importing} />
    </Row>
  );
}

export function NoProducts({ onShowAll }: { onShowAll?(): void }): ReactElement {
  const { t } = useTranslation();
  return onShowAll ? (
    <EmptyState
      icon="search-outline"
      title={t('products.empty.none')}
      hint={t('products.empty.noneHint')}
      action={<Button kind="outline" label={t('products.empty.showAll')} onPress={onShowAll} />}
    />
  ) : (
    <EmptyState
      icon="bag-handle-outline"
      tone="purple"
      title={t('products.empty.first')}
      hint={t('products.empty.firstHint')}
      action={
        <Column gap="sm">
          <Button label={t('products.editor.new')} {...adding} />
          <Button kind="outline" label={t('sheets.title')} {...importing} />
        </Column>
      }
    />
  );
}
