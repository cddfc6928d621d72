export const accounts = `
create table categories (
  id uuid primary key,
  name text not null,
  name_key text not null unique
);

create table users (
  id uuid primary key,
  email text not null unique,
  password_hash text,
  proved_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  generation integer not null default 0,
  renewed_at timestamptz(3) not null default now(),
  received_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index on sessions (user_id);

create table one_time_codes (
  email text primary key,
  seed uuid not null,
  tries smallint not null default 0,
  mailed boolean not null default false,
  expires_at timestamptz(3) not null
);

create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table sellers (
  id uuid primary key,
  owner_user_id uuid not null references users,
  business_name text not null,
  country text not null,
  currency text not null,
  time_zone text not null,
  category_focus_id uuid constraint sellers_category references categories,
  contact_name text not null,
  phone text not null,
  status text not null default 'pending_review' check (status in ('pending_review', 'active', 'suspended')),
  payout_account_ref text,
  created_at timestamptz(3) not null default now()
);

create table members (
  seller_id uuid not null references sellers,
  user_id uuid not null references users constraint members_one_seller unique,
  role text not null check (role in ('owner', 'staff')),
  primary key (seller_id, user_id)
);
create unique index members_one_owner on members (seller_id) where role = 'owner';

create table invitations (
  seller_id uuid not null references sellers,
  id uuid not null,
  email text not null,
  mail_tries_left smallint not null,
  expires_at timestamptz(3) not null,
  primary key (seller_id, id),
  unique (seller_id, email)
);
create index on invitations (email);
`;
