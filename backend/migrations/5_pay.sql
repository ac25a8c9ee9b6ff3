-- Up Migration

-- A withdrawn document keeps its row, as the record of who took it back. Its file is removed.
create table pay_documents (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  workspace_id uuid not null references workspaces,
  user_id uuid not null references users,
  kind text not null check (kind in ('payslip', 'summary', 'receipt')),
  period_start date not null,
  period_end date not null check (period_end >= period_start),
  -- With no declared scale, so each amount keeps its own currency's decimals.
  gross numeric not null,
  net numeric not null,
  currency text not null,
  file_key text not null,
  file_sha256 text not null,
  issued_by uuid not null references users,
  issued_at timestamptz not null,
  withdrawn_by uuid references users,
  withdrawn_at timestamptz
);
-- Sending the same document again, even at the same moment, issues it once.
create unique index pay_documents_once
  on pay_documents (user_id, kind, period_start, period_end, file_sha256, gross, net, currency)
  where withdrawn_at is null;
create index pay_documents_by_period on pay_documents (workspace_id, period_end, position)
  where withdrawn_at is null;

create table deletion_requests (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  user_id uuid not null unique references users,
  created_at timestamptz not null,
  completed_by uuid references users,
  completed_at timestamptz
);
create index deletion_requests_by_workspace on deletion_requests (workspace_id, created_at, id);

-- Down Migration

drop table deletion_requests, pay_documents;
