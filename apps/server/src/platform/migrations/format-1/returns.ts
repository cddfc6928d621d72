export const returns = `
-- A seller with no row has the defaults.
create table refund_settings (
  seller_id uuid primary key references sellers,
  window_days integer not null check (window_days >= 0),
  require_return boolean not null,
  fee_rate integer not null check (fee_rate between 0 and 10000),
  instructions text not null
);

create table returns (
  seller_id uuid not null,
  id uuid not null,
  number bigint not null generated always as identity (start with 1001),
  order_id uuid not null,
  order_line_id uuid not null,
  -- Copied from the order and its line, which no longer change once delivered.
  order_number bigint not null,
  order_placed_at timestamptz(3) not null,
  buyer_company text not null,
  product_id uuid not null,
  product_name text not null,
  sku text not null,
  line_qty integer not null,
  unit_price bigint not null,
  search_key text not null,
  search_text text not null generated always as ('#r' || number::text || ' ' || search_key) stored,
  qty integer not null check (qty between 1 and line_qty),
  reason text not null,
  photo_ids uuid[] not null,
  window_ends_on date not null,
  status text not null default 'requested'
    check (status in ('requested', 'approved', 'received', 'refunded', 'ended')),
  instructions text,
  end_reason text check ((end_reason is not null) = (status = 'ended')),
  received_at timestamptz(3) check (received_at is not null or status <> 'received'),
  restocked boolean not null default false check (received_at is not null or not restocked),
  condition_photo_ids uuid[] not null default '{}',
  -- Its pending and succeeded refunds, and the succeeded ones alone.
  claimed bigint not null default 0 check (claimed <= qty * unit_price),
  refunded bigint not null default 0 check (refunded between 0 and claimed),
  timeline jsonb not null,
  created_at timestamptz(3) not null,
  primary key (seller_id, id),
  foreign key (seller_id, order_id, order_line_id) references order_lines,
  check (claimed = 0 or status not in ('requested', 'ended')),
  check ((refunded > 0) = (status = 'refunded'))
) with (fillfactor = 80);
create index returns_by_status on returns (seller_id, status, created_at, number);
create index returns_by_time on returns (seller_id, created_at, number);
create index returns_by_line on returns (seller_id, order_id, order_line_id);
-- These and refunds_by_return do not lead with the seller, or on a table that has no statistics yet the planner
-- would pick them to find a row by its id.
create index returns_by_buyer on returns (buyer_company, seller_id, order_placed_at);
create index returns_by_product on returns (product_id, seller_id, order_placed_at);
create index returns_search on returns using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 256);
create index orders_by_buyer on orders (seller_id, buyer_company, placed_at) where status <> 'cancelled';

create table refunds (
  seller_id uuid not null,
  id uuid not null,
  return_id uuid not null,
  order_id uuid not null,
  payment_ref text not null,
  amount bigint not null check (amount > 0),
  status text not null default 'pending' check (status in ('pending', 'succeeded', 'failed')),
  provider_ref text check ((provider_ref is not null) = (status = 'succeeded')),
  error text check ((error is not null) = (status = 'failed')),
  note text,
  actor text not null,
  retries integer not null default 0,
  retry_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  settled_at timestamptz(3) check ((settled_at is null) = (status = 'pending')),
  primary key (seller_id, id),
  foreign key (seller_id, return_id) references returns
);
create index refunds_by_return on refunds (return_id, seller_id);
create index refunds_unsettled on refunds (retry_at) where status = 'pending';
`;
