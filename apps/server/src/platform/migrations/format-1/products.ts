export const products = `
create table products (
  seller_id uuid not null references sellers,
  id uuid not null,
  name text not null,
  name_key text collate "C" not null,
  sku text not null,
  sku_key text collate "C" not null,
  category_id uuid not null constraint products_category references categories,
  description text not null default '',
  image_ids uuid[] not null default '{}' check (cardinality(image_ids) <= 8),
  unit_price bigint not null check (unit_price > 0),
  moq integer not null check (moq >= 1),
  stock integer not null default 0 check (stock >= 0),
  low_stock_threshold integer not null check (low_stock_threshold >= 0),
  -- 0 out, 1 low, 2 enough. Indexing this, not stock, lets most movements leave every index alone.
  stock_level smallint not null generated always as (
    case when stock = 0 then 0 when stock <= low_stock_threshold then 1 else 2 end
  ) stored,
  status text not null default 'draft' check (status in ('draft', 'active', 'paused', 'archived')),
  featured_position integer check (featured_position is null or status = 'active'),
  updated_at timestamptz(3) not null default now(),
  primary key (seller_id, id),
  constraint products_sku unique (seller_id, sku_key)
) with (fillfactor = 70);
create index products_by_name on products (seller_id, name_key, id);
create index products_running_low on products (seller_id, stock_level) where stock_level < 2;
create index products_featured on products (seller_id, featured_position) where featured_position is not null;
`;
