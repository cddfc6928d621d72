export const home = {
  sales: {
    today: "Today's sales",
    earlier: 'Sales on {{date}}',
    lastWeek: '{{amount}} last {{weekday}}',
    ahead: '{{percent}}% ahead',
    share: '{{percent}}% of that so far',
  },
  tiles: {
    ordersWaiting: 'Orders waiting',
    returnsWaiting: 'Returns waiting',
    lowStock: 'Low stock',
    unreadMessages: 'Unread inbox',
  },
  review: {
    title: 'Your account is under review',
    message: 'You can prepare products as drafts now, and publish them once the marketplace approves you.',
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'The marketplace has suspended this business, so everything is read-only and buyers cannot see your products. Contact the marketplace to restore it.',
  },
  firstProduct: {
    title: 'Add your first product',
    hint: 'Give it a name, a price and a photo. Orders and payouts then show up here.',
    add: 'Add product',
  },
  featured: {
    title: 'Featured',
    manage: 'Manage',
    manageNamed: 'Manage featured products',
    none: 'Choose products to feature',
    noneHint: 'Buyers see them first.',
  },
  payout: {
    next: 'Next payout',
    estimate: 'Estimate',
    scheduled: 'Scheduled',
    none: 'Nothing to pay out yet. An order becomes payable when it is delivered.',
  },
  orders: {
    title: 'Waiting longest',
    all: 'See all',
    allNamed: 'See all waiting orders',
    none: 'No orders are waiting to be accepted.',
    line: '#{{number}} · waiting {{time}}',
    short: 'Short of stock',
    toShip_one: '{{count}} accepted order to ship',
    toShip_other: '{{count}} accepted orders to ship',
  },
  links: 'More',
} as const;
