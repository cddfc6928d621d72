import type { Home } from '@seller-console/domain/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Loaded, Row, Screen } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { useSeller } from '@/services/session-store';
import { FeaturedShelf } from './FeaturedShelf';
import { FirstProduct, SellerNotice } from './Notices';
import { PayoutCard } from './PayoutCard';
import { QuickLinks } from './QuickLinks';
import { SalesCard } from './SalesCard';
import { useHome, useHomePainted } from './useHome';
import { WaitingOrders } from './WaitingOrders';
import { WorkTiles } from './WorkTiles';

/** The figures come first, and what lies below them once they are `painted`. */
function PhoneHome({ home, painted }: { home: Home; painted: boolean }): ReactElement {
  return (
    <>
      <SalesCard home={home} />
      <WorkTiles home={home} perRow={2} />
      {painted && (
        <>
          {home.hasProducts && <FeaturedShelf products={home.featured} />}
          <PayoutCard payout={home.nextPayout} />
          <WaitingOrders home={home} />
        </>
      )}
    </>
  );
}

function DesktopHome({ home }: { home: Home }): ReactElement {
  return (
    <>
      <WorkTiles home={home} perRow={4} />
      <Row gap="md" align="stretch">
        <Column style={{ flex: 3 }}>
          <SalesCard home={home} tall />
          <PayoutCard payout={home.nextPayout} />
        </Column>
        <Column style={{ flex: 2, minWidth: 340 }}>
          <WaitingOrders home={home} />
        </Column>
      </Row>
      {home.hasProducts && <FeaturedShelf products={home.featured} />}
    </>
  );
}

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { wide, desktop } = useLayout();
  const { businessName } = useSeller();
  const query = useHome();
  const painted = useHomePainted();
  return (
    <Screen title={t('common.nav.Home')} subtitle={businessName} level="tab" icon="home-outline">
      <SellerNotice />
      {query.data?.hasProducts === false && <FirstProduct />}
      <Loaded query={query}>
        {(home) => (desktop ? <DesktopHome home={home} /> : <PhoneHome home={home} painted={painted} />)}
      </Loaded>
      {!wide && painted && <QuickLinks />}
    </Screen>
  );
}
