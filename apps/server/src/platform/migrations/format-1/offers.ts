export const offers = `
create table offers (
  seller_id uuid not null,
  id uuid not null,
  product_id uuid not null,
  type text not null check (type in ('percent', 'fixed')),
  -- Basis points for a percent offer, minor units for a fixed one.
  units bigint not null check (case type when 'percent' then units between 100 and 9000 else units > 0 end),
  min_qty integer not null check (min_qty >= 1),
  starts_at date not null,
  ends_at date not null check (ends_at > starts_at),
  active boolean not null default true,
  primary key (seller_id, id),
  foreign key (seller_id, product_id) references products on delete cascade
);
create index offers_by_product on offers (seller_id, product_id, ends_at, id);
`;
