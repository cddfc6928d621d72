export const payments = `
create table payouts (
  seller_id uuid not null references sellers,
  id uuid not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'paid', 'failed', 'withdrawn')),
  scheduled_for date not null,
  subtotal bigint not null,
  fees bigint not null,
  refunds bigint not null,
  amount bigint not null generated always as (subtotal - fees - refunds) stored check (amount > 0),
  order_count integer not null,
  failure_reason text check ((failure_reason is not null) = (status = 'failed')),
  paid_at timestamptz(3) check (paid_at is not null or status <> 'paid'),
  created_at timestamptz(3) not null default now(),
  primary key (seller_id, id)
);
create index payouts_by_id on payouts (id);
create index payouts_by_date on payouts (seller_id, scheduled_for, id);
create index payouts_scheduled on payouts (seller_id, scheduled_for, id) where status = 'scheduled';
create index payouts_due on payouts (scheduled_for, id) where status = 'scheduled';

create table ledger_entries (
  seller_id uuid not null,
  id bigint not null generated always as identity,
  kind text not null check (kind in ('delivery', 'refund', 'payout', 'payout_reversal')),
  amount bigint not null check ((amount < 0) = (kind in ('refund', 'payout'))),
  -- Already taken off a delivery's amount.
  fee bigint not null default 0,
  order_id uuid,
  refund_id uuid,
  payout_id uuid,
  at timestamptz(3) not null default clock_timestamp(),
  primary key (seller_id, id),
  foreign key (seller_id, order_id) references orders,
  foreign key (seller_id, payout_id) references payouts
);
create unique index ledger_one_delivery on ledger_entries (seller_id, order_id) where kind = 'delivery';
create unique index ledger_one_refund on ledger_entries (seller_id, refund_id) where kind = 'refund';
create unique index ledger_one_payment on ledger_entries (seller_id, payout_id, kind) where payout_id is not null;
create index ledger_by_time on ledger_entries (seller_id, at, id) include (kind, amount, fee);
create trigger append_only before update or delete on ledger_entries execute function refuse_change();

-- Each delivery and refund of the ledger is either here or held by one live payout. A refund is negative.
create table open_entries (
  seller_id uuid not null,
  entry_id bigint not null,
  order_id uuid not null,
  amount bigint not null,
  fee bigint not null,
  primary key (seller_id, entry_id)
);
create index open_debts on open_entries (seller_id) where amount < 0;

-- A failed or withdrawn payout keeps its rows, released, so that it can still be explained.
create table payout_entries (
  seller_id uuid not null,
  payout_id uuid not null,
  entry_id bigint not null,
  order_id uuid not null,
  amount bigint not null,
  fee bigint not null,
  released boolean not null default false,
  primary key (seller_id, payout_id, order_id, entry_id),
  foreign key (seller_id, payout_id) references payouts
);
create unique index entry_held_once on payout_entries (seller_id, entry_id) where not released;
create index payout_by_order on payout_entries (order_id) where amount >= 0 and not released;
`;
