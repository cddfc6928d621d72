export const statistics = `
-- An order's transaction only appends here, so orders never queue for today's row. A job folds these rows
-- into sales_summaries, and readers add the two together through sales_figures.
create table sales_changes (
  seller_id uuid not null,
  day date not null,
  kind text not null check (kind in ('place', 'category')),
  -- A category's id; or a country, followed by whole degrees of latitude and longitude where they are known.
  key text collate "C" not null,
  sales bigint not null,
  orders bigint not null,
  -- In millionths of a degree, for the mean position of a place's orders.
  lat_sum bigint not null,
  lng_sum bigint not null
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
create index sales_changes_by_seller on sales_changes (seller_id);

create table sales_summaries (
  seller_id uuid not null,
  period text collate "C" not null check (period in ('day', 'week', 'month', 'year')),
  start date not null,
  kind text collate "C" not null,
  key text collate "C" not null,
  sales bigint not null,
  orders bigint not null,
  lat_sum bigint not null,
  lng_sum bigint not null,
  primary key (seller_id, period, start, kind, key)
) with (fillfactor = 70);

create function periods_holding(day date) returns table (period text, start date) language sql immutable as $$
  select period, date_trunc(period, day::timestamp)::date
  from (values ('day'), ('week'), ('month'), ('year')) as periods (period)
$$;

create view sales_figures as
  select seller_id, period, start, kind, key, sales, orders, lat_sum, lng_sum from sales_summaries
  union all
  select seller_id, period, start, kind, key, sales, orders, lat_sum, lng_sum
  from sales_changes, periods_holding(day);
`;
