-- Up Migration

-- Lets someone who types "Lukasz" find Łukasz. It ships with PostgreSQL, and a database's owner may add it.
create extension if not exists unaccent;

-- A direct thread is between its two people. A team's thread has its supervisor's id, and names them twice:
-- the other members are whoever has that supervisor now.
create table threads (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  kind text not null check (kind in ('direct', 'team')),
  starter_id uuid not null references users,
  other_id uuid not null references users,
  last_seq integer not null default 0
);
create index on threads (starter_id);
create index on threads (other_id);

-- A deleted photo keeps its row, so that a repeat of its upload does not bring it back. thread_id has no
-- foreign key because a photo can arrive before the message that starts its thread.
create table photos (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  user_id uuid not null references users,
  shift_id uuid references shifts,
  thread_id uuid,
  kind text not null check (kind in ('before', 'after', 'issue', 'chat')),
  caption text,
  storage_key text not null,
  thumbnail_key text not null,
  width integer not null,
  height integer not null,
  taken_at timestamptz not null,
  received_at timestamptz not null,
  deleted_at timestamptz,
  check ((kind = 'chat') = (thread_id is not null) and (kind = 'chat') = (shift_id is null))
);
create index on photos (shift_id) where deleted_at is null;
create index on photos (user_id) where kind = 'chat';

-- photo_ids here and photo_id below are the phone's word, and may name photos that are still on their way.
create table issues (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  shift_id uuid not null references shifts,
  site_id uuid not null references sites,
  user_id uuid not null references users,
  recipient_id uuid not null references users,
  thread_id uuid not null references threads,
  category text not null check (category in ('damage', 'access', 'supplies', 'safety', 'other')),
  description text not null,
  photo_ids uuid[] not null,
  status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
  created_at timestamptz not null,
  device_at timestamptz not null,
  position integer generated always as identity
);
create index on issues (workspace_id, (status <> 'resolved'), position);
create index on issues (shift_id);
create index on issues (user_id);
create index on issues (recipient_id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads,
  seq integer not null,
  sender_id uuid not null references users,
  text text not null,
  photo_id uuid,
  issue_id uuid references issues,
  issue_step text check (issue_step in ('acknowledged', 'resolved')),
  sent_at timestamptz not null,
  device_at timestamptz not null,
  unique (thread_id, seq)
);
create index on messages (sender_id);

-- One row each time that someone reads further: they had seen everything up to seq at read_at.
create table thread_reads (
  thread_id uuid not null references threads,
  user_id uuid not null references users,
  seq integer not null,
  read_at timestamptz not null,
  primary key (thread_id, user_id, seq)
);
