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
  -- Kept from the lines, so that a list reads none of them.
  line_count integer not null check (line_count > 0),
  units bigint not null,
  first_item_name text not null,
  first_item_image_id uuid,
  subtotal bigint not null check (subtotal >= 0),
  fee bigint not null check (fee between 0 and subtotal),
  -- The fee's share of the subtotal, as a fraction, so that an amended order pays the rate it was placed at.
  fee_part bigint not null,
  fee_whole bigint not null check (fee_whole > 0),
  refunded bigint not null default 0 check (refunded between 0 and subtotal),
  tracking_no text,
  carrier text,
  cancel_reason text,
  payment_ref text not null,
  placed_at timestamptz(3) not null,
  shipped_at timestamptz(3),
  delivered_at timestamptz(3),
  timeline jsonb not null,
  search_key text not null,
  primary key (seller_id, id),
  unique (seller_id, number),
  check ((status in ('shipped', 'delivered')) = (tracking_no is not null)),
  check ((status = 'delivered') = (delivered_at is not null)),
  check ((status = 'cancelled') = (cancel_reason is not null)),
  unique (seller_id, ref)
);
create index orders_by_id on orders (id);
create index orders_by_status on orders (seller_id, status, placed_at, id);
create index orders_by_time on orders (seller_id, placed_at, id);
create index orders_by_country on orders (seller_id, buyer_country, placed_at, id);
-- Every search reads the whole pending list, so it is kept short.
create index orders_by_text on orders using gin ((number::text || ' ' || search_key) gin_trgm_ops)
  with (gin_pending_list_limit = 256);

create table order_lines (
  seller_id uuid not null,
  order_id uuid not null,
  id uuid not null,
  position integer not null,
  product_id uuid not null,
  category_id uuid not null,
  name text not null,
  sku text not null,
  image_id uuid,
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
