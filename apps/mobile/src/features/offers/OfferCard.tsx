import { today } from '@seller-console/domain';
import { offerApi, offerPhase, type Offer, type OfferPhase } from '@seller-console/domain/offers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Pill, Row, Text } from '@/components';
import type { ToneName } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSeller } from '@/services/session-store';

const TONES: Record<OfferPhase, ToneName> = {
  running: 'green',
  scheduled: 'blue',
  off: 'amber',
  ended: 'grey',
};

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = offerPhase(offer, today(useSeller().timeZone));
  const update = useAction(offerApi.update);
  const discount = offer.type === 'percent' ? format.number(Number(offer.value)) : format.money(offer.value);
  const title = t(`offers.off.${offer.type}`, { discount });
  const from = t('offers.from', { count: offer.minQty, units: format.number(offer.minQty) });
  const action = t(offer.active ? 'offers.switchOff' : 'offers.switchOn');
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="pricetags-outline" tone={TONES[phase]} />
        <Column gap="none" grow>
          <Row wrap justify="space-between">
            <Text variant="heading">{title}</Text>
            <Pill label={t(`offers.phase.${phase}`)} tone={TONES[phase]} />
          </Row>
          <Text>{from}</Text>
          <Text variant="caption">
            {t('offers.dates', { from: format.date(offer.startsAt), to: format.date(offer.endsAt) })}
          </Text>
        </Column>
      </Row>
      {phase !== 'ended' && (
        <Row>
          <Text variant="strong" ink="navy" grow>
            {offer.unitPrice === null
              ? t('offers.abovePrice')
              : t('offers.each', { price: format.money(offer.unitPrice) })}
          </Text>
          <Button
            kind="outline"
            label={action}
            aria-label={`${action}: ${title}, ${from}`}
            writes="owner"
            busy={update.isPending && update.variables.params.id === offer.id}
            onPress={() => update.mutate({ params: { id: offer.id }, body: { active: !offer.active } })}
          />
        </Row>
      )}
    </Card>
  );
}
