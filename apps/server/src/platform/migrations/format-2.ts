export const format2 = `
-- Keeps one seller's keys apart from the others', and those of one part of its records from the rest.
create function search_scope(seller_id uuid, part text) returns text language sql immutable as $$
  select right(seller_id::text, 6) || part
$$;

create function utc_year(at timestamptz) returns integer language sql immutable as $$
  select date_part('year', at at time zone 'UTC')::integer
$$;

-- Whatever a word contains is the start of one of its suffixes, however short it is and in whatever script.
-- The first has the space before the word, for finding phrases.
-- The cost keeps the planner from working these out row by row.
create function suffixes(scope text, words text) returns tsvector language plpgsql immutable cost 100000 as $$
declare
  word text;
  keys text[] := '{}';
begin
  foreach word in array string_to_array(words, ' ') loop
    word := ' ' || word;
    for start in 1..length(word) loop
      keys := keys || (scope || substr(word, start, 16));
    end loop;
  end loop;
  return array_to_tsvector(keys);
end $$;

create function suffix_query(scope text, words text[]) returns tsquery language plpgsql immutable as $$
begin
  return (
    select string_agg(array_to_tsvector(array[scope || right(word, 16)]) || ':*'::text, ' & ')::tsquery
    from unnest(words) as word);
end $$;

-- Apart from orders and returns, whose every change of status would index their text again.
create table search_entries (
  seller_id uuid not null,
  record_id uuid not null,
  kind text not null check (kind in ('order', 'return')),
  at timestamptz(3) not null,
  words text not null,
  primary key (seller_id, record_id)
);
insert into search_entries
  select seller_id, id, 'order', placed_at, number || ' ' || search_key from orders
  union all
  select seller_id, id, 'return', created_at, search_text from returns;

drop index orders_by_text, returns_search, messages_search;
-- Every search reads the whole pending list, so it is kept short.
create index search_entries_by_suffix on search_entries
  using gin (suffixes(search_scope(seller_id, left(kind, 1) || utc_year(at)::text), words))
  with (gin_pending_list_limit = 128);
create index threads_by_suffix on threads
  using gin (suffixes(search_scope(seller_id, ''), search_key)) with (gin_pending_list_limit = 128);
create index messages_by_suffix on messages
  using gin (suffixes(search_scope(seller_id, ''), search_key)) with (gin_pending_list_limit = 128);
create index products_by_suffix on products
  using gin (suffixes(search_scope(seller_id, ''), name_key || ' ' || sku_key)) with (gin_pending_list_limit = 256);
alter index products_by_suffix alter column 1 set statistics 0;
alter index search_entries_by_suffix alter column 1 set statistics 0;
alter index threads_by_suffix alter column 1 set statistics 0;
alter index messages_by_suffix alter column 1 set statistics 0;

create index order_lines_by_time on order_lines (seller_id, placed_at) include (product_id, qty, line_total)
  where not cancelled;

alter table orders
  -- While an order is placed, its total of each product, so that a list checks stock without reading lines.
  add column needed_products uuid[] not null default '{}',
  add column needed_units bigint[] not null default '{}';
update orders set (needed_products, needed_units) = (
  select array_agg(product_id), array_agg(units) from (
    select product_id, sum(qty)::bigint as units from order_lines
    where seller_id = orders.seller_id and order_id = orders.id group by product_id
  ) as needs
) where status = 'placed';
-- This also stops an older server, left running by mistake, from storing an order without them.
alter table orders add constraint orders_placed_with_needs check (status <> 'placed' or needed_products <> '{}');
`;
