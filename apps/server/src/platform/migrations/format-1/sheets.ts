export const sheets = `
-- What imports have already applied to a product, so that a sheet brought in again changes nothing twice.
create table sheet_receipts (
  seller_id uuid not null,
  product_id uuid not null,
  -- The export that the row came from, or '' for any other sheet.
  source text not null,
  applied jsonb not null,
  primary key (seller_id, product_id, source),
  foreign key (seller_id, product_id) references products on delete cascade
);
`;
