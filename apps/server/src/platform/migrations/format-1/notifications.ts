export const notifications = `
create table notifications (
  seller_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('message', 'order', 'low_stock', 'return', 'payout')),
  title text not null,
  body text not null,
  record_id uuid not null,
  read boolean not null default false,
  at timestamptz(3) not null,
  primary key (seller_id, id)
);
create index notifications_unread on notifications (seller_id, id) where not read;
create index notifications_unread_messages on notifications (seller_id, record_id)
  where kind = 'message' and not read;

create table alert_preferences (
  user_id uuid primary key references users on delete cascade,
  choices jsonb not null
);

create table devices (
  push_token text primary key,
  user_id uuid not null references users on delete cascade,
  session_id uuid not null references sessions on delete cascade,
  platform text not null
);
create index on devices (session_id);
`;
