export const orders = `
create table orders (
  seller_id uuid not null references sellers,
  id uuid not null,
  number bigint not null generated always as identity (start with 100001),
  ref text not null,
  buyer_company text not null,
  buyer_country text not null,
  buyer_lat double precision,
  buyer_lng double precision,
  address text,
  status text not null default 'placed'
    check (status in ('placed', 'processing', 'shipped', 'delivered', 'cancelled')),
  revision integer not null default 1,
  subtotal bigint not null check (subtotal >= 0),
  fee bigint not null check (fee between 0 and subtotal),
  refunded bigint not null default 0 check (refunded between 0 and subtotal),
  tracking_no text,
  carrier text,
  cancel_reason text,
  payment_ref text not null,
  placed_at timestamptz(3) not null,
  shipped_at timestamptz(3),
  delivered_at timestamptz(3),
  timeline jsonb not null,
  primary key (seller_id, id),
  unique (seller_id, ref)
);
create index orders_by_id on orders (id);
create index orders_by_status on orders (seller_id, status, placed_at, id);
create index orders_by_time on orders (seller_id, placed_at, id);

create table order_lines (
  seller_id uuid not null,
  order_id uuid not null,
  id uuid not null,
  position integer not null,
  product_id uuid not null,
  category_id uuid not null,
  name text not null,
  sku text not null,
  qty integer not null check (qty > 0),
  unit_price bigint not null check (unit_price >= 0),
  line_total bigint not null check (line_total = qty * unit_price),
  -- Copied from the order, so that a product's sales are read from one index.
  placed_at timestamptz(3) not null,
  cancelled boolean not null default false,
  primary key (seller_id, order_id, id),
  foreign key (seller_id, order_id) references orders,
  constraint order_lines_product foreign key (seller_id, product_id) references products
);
create index order_lines_by_id on order_lines (id);
create index order_lines_by_product on order_lines (seller_id, product_id, placed_at)
  include (order_id, qty, line_total, cancelled);
`;
