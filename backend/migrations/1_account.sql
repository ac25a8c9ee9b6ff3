-- Up Migration

create table workspaces (
  id uuid primary key default gen_random_uuid(),
  code text not null unique check (code = upper(code)),
  name text not null,
  timezone text not null,
  primary_color text not null,
  logo_key text,
  geofence_default_m integer not null default 150,
  overtime_threshold_minutes integer,
  adp_company_code text
);

create table users (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces,
  -- In lower case. Empty once the person's data has been erased.
  email text not null,
  first_name text not null,
  last_name text not null,
  display_name text not null generated always as (btrim(first_name || ' ' || last_name)) stored,
  role text not null default 'operative' check (role in ('operative', 'supervisor')),
  supervisor_id uuid references users,
  is_admin boolean not null default false,
  payroll_id text,
  language text not null default 'en',
  push_enabled boolean not null default true,
  active boolean not null default true,
  deactivated_at timestamptz,
  erased_at timestamptz,
  invited_at timestamptz,
  last_synced_at timestamptz,
  -- Checked at the statement's end, so that one import can swap two people's ids.
  constraint users_payroll_id unique (workspace_id, payroll_id) deferrable
) with (fillfactor = 80);
create unique index users_email on users (email, workspace_id) where email <> '';
create index users_by_name on users (workspace_id, lower(display_name), id);
create index users_by_supervisor on users (supervisor_id) where supervisor_id is not null;
create index users_administrators on users (workspace_id) where is_admin;

-- The ids of the phone writes that leave no record of their own, so that a resent one cannot undo a later one.
create table applied_writes (
  user_id uuid not null references users,
  id uuid not null,
  primary key (user_id, id)
);

create table sign_in_codes (
  user_id uuid primary key references users,
  challenge_hash text unique,
  -- Salted with the challenge, which is not stored: six digits alone could be found by trying them all.
  code_hash text,
  sent_at timestamptz,
  wrong_tries integer not null default 0,
  -- Set while a new code is on its way to the mail server. The code above works until that one is sent.
  sending_since timestamptz
);

create table sessions (
  token_hash text collate "C" primary key,
  user_id uuid not null references users,
  client text not null default 'phone' check (client in ('phone', 'console')),
  last_used_at timestamptz not null,
  -- When its owner was deactivated. It stays set if they come back, so an old token never revives.
  left_at timestamptz
) with (fillfactor = 80);
create index sessions_by_user on sessions (user_id);

create table api_keys (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces,
  created_by uuid not null references users,
  name text not null,
  prefix text not null,
  token_hash text collate "C" not null unique,
  created_at timestamptz not null,
  last_used_at timestamptz,
  revoked_at timestamptz
);
create index api_keys_by_workspace on api_keys (workspace_id, created_at);

create table sites (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces,
  name text not null,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null,
  access_notes text not null default '',
  task_titles text[] not null default '{}'
);
create index sites_by_name on sites (workspace_id, lower(name), id);

create table alerts (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  type text not null,
  ref_id text not null,
  details jsonb not null,
  created_at timestamptz not null,
  read boolean not null default false
);
create index alerts_by_user on alerts (user_id, position);
create index alerts_unread on alerts (user_id) where not read;

-- The table of rate-limiter-flexible.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The socket.io adapter passes anything too large for a NOTIFY through this table.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
