-- Up Migration

-- A repeating shift. Its times are on the workspace's clock, so they hold across a clock change.
CREATE TABLE shift_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces,
  site_id uuid NOT NULL REFERENCES sites,
  assignee_ids uuid[] NOT NULL,
  weekdays smallint[] NOT NULL,
  every_weeks smallint NOT NULL,
  first_date date NOT NULL,
  last_date date,
  start_time text NOT NULL,
  end_time text NOT NULL,
  -- How many days after its start each shift ends: 1 for a night shift.
  end_day smallint NOT NULL,
  instructions text NOT NULL,
  task_titles text[] NOT NULL,
  -- Its shifts exist up to and including this date.
  filled_until date NOT NULL
);
CREATE INDEX shift_series_by_workspace ON shift_series (workspace_id, filled_until);

CREATE TABLE shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  workspace_id uuid NOT NULL REFERENCES workspaces,
  site_id uuid NOT NULL REFERENCES sites,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  instructions text NOT NULL DEFAULT '',
  -- The checklist in order, as [{id, title, doneBy, doneAt}]. It is always read whole, with its shift.
  tasks jsonb NOT NULL DEFAULT '[]',
  series_id uuid REFERENCES shift_series,
  -- The date that the series made this shift for. It stays when the shift alone is moved.
  series_date date,
  cancelled_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK (ends_at > starts_at)
);
CREATE INDEX shifts_by_workspace ON shifts (workspace_id, starts_at);
CREATE INDEX shifts_by_start ON shifts (starts_at);
CREATE INDEX shifts_by_series ON shifts (series_id, series_date) WHERE series_id IS NOT NULL;

-- A row outlives the assignment, so that a late clock-in on a shift since taken away can be kept as a claim.
CREATE TABLE shift_assignments (
  shift_id uuid NOT NULL REFERENCES shifts,
  user_id uuid NOT NULL REFERENCES users,
  -- A copy of the shift's start, so that a schedule is one range of one index.
  starts_at timestamptz NOT NULL,
  removed_at timestamptz,
  changed_at timestamptz NOT NULL DEFAULT now(),
  -- Each change clears these two.
  fetched_at timestamptz,
  mailed_at timestamptz,
  PRIMARY KEY (shift_id, user_id)
);
CREATE INDEX shift_assignments_by_user ON shift_assignments (user_id, starts_at);
CREATE INDEX shift_assignments_untold ON shift_assignments (starts_at)
  WHERE fetched_at IS NULL AND mailed_at IS NULL;

CREATE TABLE task_ticks (
  id uuid PRIMARY KEY,
  shift_id uuid NOT NULL REFERENCES shifts,
  task_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  done boolean NOT NULL,
  ticked_at timestamptz NOT NULL
);
CREATE INDEX task_ticks_by_task ON task_ticks (task_id, ticked_at);

-- Down Migration

DROP TABLE task_ticks, shift_assignments, shifts, shift_series;
