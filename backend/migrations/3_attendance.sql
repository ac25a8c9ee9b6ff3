-- Up Migration

-- Every change to a worker's hours moves their version on, so two changes can never both build on the same state.
create table ledgers (
  user_id uuid primary key,
  version integer not null
) with (fillfactor = 70);

-- Events as they were judged on arrival. Rows are only added: a decision says which were voided or accepted.
-- This table and the next three take the morning rush, so they have no foreign keys. Their writers have just
-- read the worker's assignment, and neither people nor shifts are ever deleted.
create table clock_events (
  user_id uuid not null,
  id uuid not null,
  shift_id uuid not null,
  type text not null,
  at timestamptz not null,
  device_at timestamptz not null,
  effective_at timestamptz not null,
  offered_at timestamptz,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  distance_m double precision,
  verified boolean not null,
  mock_detected boolean not null,
  override_reason text,
  flags text[] not null,
  claim_cause text,
  correction_id uuid,
  primary key (user_id, id)
);

-- One worker on one shift, derived from their events and the decisions about them.
create table attendance (
  shift_id uuid not null,
  user_id uuid not null,
  week_start date not null,
  -- Each event's present standing. A superset of LedgerEvent[], with no coordinates.
  events json not null,
  -- The site's circle at the last clock-in, so that moving the site later does not change presence.
  geofence json not null,
  -- The shift's minutes when the employer declined a difference after approval.
  declined_minutes integer,
  -- From the first event to the last event or cutoff: another shift's events matter only inside this.
  reach_from timestamptz not null,
  reach_until timestamptz not null,
  worked_minutes integer not null,
  flags text[] not null,
  -- Null while there is no stint, as with an unaccepted claim.
  first_in_at timestamptz,
  last_out_at timestamptz,
  -- Whether the latest stint's clock-in was verified.
  verified boolean,
  -- The open stint. The worker is clocked in while open_until, its cutoff, is in the future.
  open_since timestamptz,
  open_until timestamptz,
  break_since timestamptz,
  -- When to look at the route for a presence_gap. Null once that is done.
  presence_due_at timestamptz,
  primary key (shift_id, user_id)
);
create index attendance_by_reach on attendance (user_id, reach_until);
create index attendance_by_week on attendance (week_start, user_id) include (worked_minutes);
create index attendance_open on attendance (user_id) where open_until is not null;
create index attendance_of_note on attendance (user_id, reach_until) where open_until is not null or flags <> '{}';
create index attendance_presence_due on attendance (presence_due_at) where presence_due_at is not null;

-- A batch as it arrived: [[id, epoch ms, lat, lng, accuracy], …]. A point that is resent in another batch is
-- told apart by its id on reading.
create table route_batches (
  user_id uuid not null,
  shift_id uuid not null,
  id uuid not null,
  last_at timestamptz not null,
  points json not null,
  primary key (user_id, shift_id, id)
) with (toast_tuple_target = 8160);
create index route_batches_by_age on route_batches (last_at);

-- What the employer has to decide. An undecided row goes away if a later event removes its cause.
create table exceptions (
  id uuid primary key,
  workspace_id uuid not null,
  user_id uuid not null,
  shift_id uuid not null,
  week_start date not null,
  kind text not null,
  occurred_at timestamptz not null,
  event_ids uuid[] not null,
  alerted boolean not null default false,
  -- The decision that answered it, or the correction that did away with it.
  decision_id uuid
);
create index exceptions_by_age on exceptions (workspace_id, occurred_at, id) where decision_id is null;
create index exceptions_by_user on exceptions (user_id, shift_id) where decision_id is null;
create index exceptions_to_alert on exceptions (id) where kind = 'automatic' and not alerted;

create table correction_requests (
  user_id uuid not null references users,
  id uuid not null,
  shift_id uuid not null references shifts,
  exception_id uuid not null unique references exceptions,
  voids uuid[] not null,
  events jsonb not null,
  reason text not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

-- Corrections, and answers to exceptions. Rows are only added.
create table decisions (
  id uuid primary key,
  position bigint generated always as identity,
  user_id uuid not null references users,
  shift_id uuid not null references shifts,
  kind text not null,
  verdict text not null check (verdict in ('accepted', 'declined')),
  reason text not null,
  voided jsonb not null,
  added jsonb not null,
  minutes_before integer not null,
  minutes_after integer not null,
  decided_by uuid not null references users,
  decided_at timestamptz not null
);
create index decisions_by_shift on decisions (user_id, shift_id);

create table submissions (
  user_id uuid not null references users,
  week_start date not null,
  submitted_at timestamptz not null,
  primary key (user_id, week_start)
);

create table approvals (
  user_id uuid not null references users,
  week_start date not null,
  approved_by uuid not null references users,
  approved_at timestamptz not null,
  primary key (user_id, week_start)
);

-- What is paid, with the shift and site as they were. Rows are only added: one for each shift when its week is
-- approved, and one with a decision for each adjustment, which waits here for paid_week's approval.
create table pay_lines (
  workspace_id uuid not null,
  user_id uuid not null,
  paid_week date not null,
  worked_week date not null,
  shift_id uuid not null,
  shift_starts_at timestamptz not null,
  shift_ends_at timestamptz not null,
  site_id uuid not null,
  site_name text not null,
  minutes integer not null,
  decision_id uuid references decisions
);
create index pay_lines_by_week on pay_lines (workspace_id, paid_week, user_id);
create index pay_lines_by_shift on pay_lines (shift_id, user_id);
create index pay_lines_adjusting on pay_lines (workspace_id, paid_week, user_id) where decision_id is not null;

create view approved_lines as
select l.* from pay_lines l join approvals a on a.user_id = l.user_id and a.week_start = l.paid_week;

-- The no-shows already reported. The start is part of the key, so a shift that is moved can be missed again.
create table no_shows (
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
  starts_at timestamptz not null,
  primary key (shift_id, user_id, starts_at)
);

-- A single row: how far the search for absences has got.
create table absence_sweep (
  single boolean primary key default true check (single),
  swept_until timestamptz
);
insert into absence_sweep default values;

-- Down Migration

drop view approved_lines;
drop table absence_sweep, no_shows, pay_lines, approvals, submissions, decisions, correction_requests, exceptions,
  route_batches, attendance, clock_events, ledgers;
