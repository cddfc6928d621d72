export const platform = `
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create table totals (
  seller_id uuid not null,
  name text not null,
  slot smallint not null,
  value bigint not null,
  primary key (seller_id, name, slot)
) with (fillfactor = 30);

create table events (
  seller_id uuid not null,
  id bigint generated always as identity,
  type text not null,
  data jsonb not null,
  at timestamptz(3) not null default now(),
  position bigint
);
create index events_unplaced on events (id) where position is null;
create unique index events_by_position on events (position) where position is not null;

create table idempotency_keys (
  caller text not null,
  key text not null,
  fingerprint text not null,
  answer json,
  created_at timestamptz(3) not null default now(),
  primary key (caller, key)
);
create index on idempotency_keys (created_at);

create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
`;
