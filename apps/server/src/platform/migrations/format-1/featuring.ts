export const featuring = `
-- These describe the latest feature, and outlive it so that a removal can be undone.
alter table products
  add column featured_at timestamptz(3),
  add column featured_ends_on date,
  -- The instant at which featured_ends_on is over in the seller's time zone.
  add column featured_ends_at timestamptz(3),
  add column unfeatured_at timestamptz(3),
  add check (featured_position is null or featured_at is not null);
create index products_feature_ending on products (featured_ends_at)
  where featured_position is not null and featured_ends_at is not null;
`;
