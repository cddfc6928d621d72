export const media = `
create table media (
  id uuid primary key,
  -- The SHA-256 of the stored image, which names its files in the media store.
  digest text not null,
  content_type text not null,
  from_marketplace boolean not null,
  created_at timestamptz(3) not null default now()
);

-- What a seller may see: their own uploads, and the marketplace's once attached to one of their records.
create table seller_media (
  seller_id uuid not null references sellers,
  media_id uuid not null references media,
  primary key (seller_id, media_id)
);
`;
