export const notifications = `
create table notifications (
  seller_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('message', 'order', 'low_stock', 'return', 'payout')),
  title text not null,
  body text not null,
  record_id uuid not null,
  read boolean not null default false,
  at timestamptz(3) not null,
  primary key (seller_id, id)
);
`;
