export const inbox = `
create table threads (
  seller_id uuid not null references sellers,
  id uuid not null,
  buyer_company text not null,
  kind text not null check (kind in ('message', 'enquiry')),
  started_by text not null check (started_by in ('buyer', 'seller')),
  order_id uuid,
  order_number bigint,
  search_key text not null,
  last_seq integer not null default 0,
  last_at timestamptz(3) not null default now(),
  last_from text,
  preview text not null default '',
  read_seq integer not null default 0 check (read_seq between 0 and last_seq),
  unread_count integer not null default 0 check (unread_count between 0 and last_seq - read_seq),
  answered_seq integer not null default 0 check (answered_seq between 0 and last_seq),
  waiting_since timestamptz(3),
  version integer not null default 1,
  primary key (seller_id, id),
  foreign key (seller_id, order_id) references orders
);
create index threads_by_id on threads (id);
create index threads_by_time on threads (seller_id, last_at, id);
create index threads_unread on threads (seller_id, last_at, id) where unread_count > 0;
create index threads_waiting on threads (seller_id, last_at, id) where waiting_since is not null;
create index threads_by_order on threads (seller_id, order_id) where order_id is not null;
create unique index threads_started_by_seller on threads (seller_id, order_id) where started_by = 'seller';

create table messages (
  seller_id uuid not null,
  thread_id uuid not null,
  seq integer not null check (seq > 0),
  id uuid not null,
  sender text not null check (sender in ('buyer', 'seller')),
  body text not null,
  search_key text not null,
  client_id uuid,
  at timestamptz(3) not null,
  primary key (seller_id, thread_id, seq),
  foreign key (seller_id, thread_id) references threads
);
create unique index messages_once on messages (seller_id, client_id) where client_id is not null;
create index messages_search on messages using gin (seller_id, search_key gin_trgm_ops)
  with (gin_pending_list_limit = 256);

create table saved_replies (
  seller_id uuid not null references sellers,
  id uuid not null,
  title text not null,
  body text not null,
  primary key (seller_id, id)
);
`;
