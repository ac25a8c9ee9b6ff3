-- Up Migration

-- A direct thread is between its two people. A team's thread has its supervisor's id, and names them twice:
-- the other members are whoever has that supervisor now.
CREATE TABLE threads (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  kind text NOT NULL CHECK (kind IN ('direct', 'team')),
  starter_id uuid NOT NULL REFERENCES users,
  other_id uuid NOT NULL REFERENCES users,
  last_seq integer NOT NULL DEFAULT 0
);
CREATE INDEX ON threads (starter_id);
CREATE INDEX ON threads (other_id);

-- A deleted photo keeps its row, so that a repeat of its upload does not bring it back. thread_id has no
-- foreign key because a photo can arrive before the message that starts its thread.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  user_id uuid NOT NULL REFERENCES users,
  shift_id uuid REFERENCES shifts,
  thread_id uuid,
  kind text NOT NULL CHECK (kind IN ('before', 'after', 'issue', 'chat')),
  caption text,
  storage_key text NOT NULL,
  thumbnail_key text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  taken_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((kind = 'chat') = (thread_id IS NOT NULL) AND (kind = 'chat') = (shift_id IS NULL))
);
CREATE INDEX ON photos (shift_id) WHERE deleted_at IS NULL;
CREATE INDEX ON photos (user_id) WHERE kind = 'chat';

-- photo_ids here and photo_id below are the phone's word, and may name photos that are still on their way.
CREATE TABLE issues (
  id uuid PRIMARY KEY,
  workspace_id uuid NOT NULL REFERENCES workspaces,
  shift_id uuid NOT NULL REFERENCES shifts,
  site_id uuid NOT NULL REFERENCES sites,
  user_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  thread_id uuid NOT NULL REFERENCES threads,
  category text NOT NULL CHECK (category IN ('damage', 'access', 'supplies', 'safety', 'other')),
  description text NOT NULL,
  photo_ids uuid[] NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'acknowledged', 'resolved')),
  created_at timestamptz NOT NULL,
  device_at timestamptz NOT NULL,
  position integer GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON issues (workspace_id, position);
CREATE INDEX ON issues (workspace_id, position) WHERE status <> 'resolved';
CREATE INDEX ON issues (shift_id);
CREATE INDEX ON issues (user_id);
CREATE INDEX ON issues (recipient_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads,
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  photo_id uuid,
  issue_id uuid REFERENCES issues,
  issue_step text CHECK (issue_step IN ('acknowledged', 'resolved')),
  sent_at timestamptz NOT NULL,
  device_at timestamptz NOT NULL,
  UNIQUE (thread_id, seq)
);
CREATE INDEX ON messages (sender_id);

-- One row each time that someone reads further: they had seen everything up to seq at read_at.
CREATE TABLE thread_reads (
  thread_id uuid NOT NULL REFERENCES threads,
  user_id uuid NOT NULL REFERENCES users,
  seq integer NOT NULL,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, user_id, seq)
);
