-- Up Migration

-- A repeating shift. Its times are on the workspace's clock, so they hold across a clock change.
create table shift_series (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces,
  site_id uuid not null references sites,
  assignee_ids uuid[] not null,
  weekdays smallint[] not null,
  every_weeks smallint not null,
  first_date date not null,
  last_date date,
  start_time text not null,
  end_time text not null,
  -- How many days after its start each shift ends: 1 for a night shift.
  end_day smallint not null,
  instructions text not null,
  task_titles text[] not null,
  -- Its shifts exist up to and including this date.
  filled_until date not null
);
create index shift_series_by_workspace on shift_series (workspace_id, filled_until);

create table shifts (
  id uuid primary key default gen_random_uuid(),
  workspace_id uuid not null references workspaces,
  site_id uuid not null references sites,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  instructions text not null default '',
  -- The checklist in order, as the API's Task[]. It is always read whole, with its shift.
  tasks json not null default '[]',
  series_id uuid references shift_series,
  -- The date that the series made this shift for. It stays when the shift alone is moved.
  series_date date,
  copied_from uuid,
  cancelled_at timestamptz,
  updated_at timestamptz not null default now(),
  check (ends_at > starts_at)
);
create index shifts_by_workspace on shifts (workspace_id, starts_at);
create index shifts_by_start on shifts (starts_at);
create index shifts_by_series on shifts (series_id, series_date) where series_id is not null;

-- A row outlives the assignment, so that a late clock-in on a shift since taken away can be kept as a claim.
create table shift_assignments (
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
  -- Copies of the shift's times, so that a person's shifts in a period are one range of one index.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  removed_at timestamptz,
  changed_at timestamptz not null default now(),
  -- Each change clears these two.
  fetched_at timestamptz,
  mailed_at timestamptz,
  -- The shift as this person last heard of it, before the changes that have not reached them.
  known_site_id uuid,
  known_starts_at timestamptz,
  known_ends_at timestamptz,
  primary key (shift_id, user_id)
);
create index shift_assignments_by_user on shift_assignments (user_id, starts_at);
create index shift_assignments_untold on shift_assignments (starts_at)
  where fetched_at is null and mailed_at is null;
create index shift_assignments_misinformed on shift_assignments (known_starts_at)
  where fetched_at is null and mailed_at is null and known_starts_at is not null;

create table task_ticks (
  id uuid primary key,
  shift_id uuid not null references shifts,
  task_id uuid not null,
  user_id uuid not null references users,
  done boolean not null,
  ticked_at timestamptz not null
);
create index task_ticks_by_task on task_ticks (task_id, ticked_at);

-- Down Migration

drop table task_ticks, shift_assignments, shifts, shift_series;
