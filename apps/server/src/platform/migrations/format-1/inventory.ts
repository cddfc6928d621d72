export const inventory = `
create table stock_movements (
  seller_id uuid not null,
  product_id uuid not null,
  seq bigint not null generated always as identity,
  id uuid not null default gen_random_uuid(),
  delta integer not null,
  stock_after integer not null check (stock_after >= 0),
  reason text not null check (reason in ('restock', 'correction', 'order', 'return')),
  order_id uuid,
  note text,
  actor text not null,
  at timestamptz(3) not null default clock_timestamp(),
  primary key (seller_id, product_id, seq),
  foreign key (seller_id, product_id) references products on delete cascade
);
create trigger append_only before update on stock_movements execute function refuse_change();
`;
