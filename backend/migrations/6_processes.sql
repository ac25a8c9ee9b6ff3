-- Up Migration

-- The running server processes. A row that is no longer renewed belongs to one that was killed.
create table processes (
  id uuid primary key,
  -- The name under which graphile-worker locks this process's jobs.
  runner_id text,
  seen_at timestamptz not null
);

-- Down Migration

drop table processes;
