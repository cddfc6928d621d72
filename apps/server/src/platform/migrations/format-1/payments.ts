export const payments = `
create table ledger_entries (
  seller_id uuid not null,
  id bigint not null generated always as identity,
  kind text not null check (kind in ('delivery', 'refund', 'payout', 'payout_reversal')),
  amount bigint not null,
  order_id uuid,
  refund_id uuid,
  payout_id uuid,
  at timestamptz(3) not null default clock_timestamp(),
  primary key (seller_id, id),
  foreign key (seller_id, order_id) references orders
);
create unique index ledger_one_delivery on ledger_entries (seller_id, order_id) where kind = 'delivery';
create unique index ledger_one_refund on ledger_entries (seller_id, refund_id) where kind = 'refund';
create trigger append_only before update or delete on ledger_entries execute function refuse_change();
`;
