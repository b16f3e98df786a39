export const channels = `
CREATE TABLE channels (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  kind text NOT NULL CHECK (kind IN ('channel', 'one_to_one')),
  name text NOT NULL,
  keeps_history boolean NOT NULL,
  conversation_id uuid UNIQUE,
  pair_key text UNIQUE
);
CREATE INDEX ON channels (company_id) WHERE kind = 'channel';

CREATE TABLE channel_members (
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  employee_id uuid NOT NULL REFERENCES employees,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (channel_id, employee_id)
);
CREATE INDEX ON channel_members (employee_id);

-- Someone who is deactivated keeps their rows, and so has their channels again if reactivated.
CREATE VIEW current_channel_members AS
  SELECT m.* FROM channel_members m
  WHERE NOT EXISTS (SELECT FROM employees WHERE id = m.employee_id AND status = 'deactivated');
CREATE INDEX ON employees (id) WHERE status = 'deactivated';

CREATE TABLE floors (
  channel_id uuid PRIMARY KEY REFERENCES channels ON DELETE CASCADE,
  version bigint NOT NULL DEFAULT 0,
  speaker_id uuid,
  stream_id integer,
  transmission_id uuid,
  is_emergency boolean,
  expires_at timestamptz
);
CREATE INDEX ON floors (channel_id) WHERE speaker_id IS NOT NULL;

CREATE TABLE node_audiences (
  channel_id uuid NOT NULL,
  node_id uuid NOT NULL,
  listener_ids uuid[] NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (channel_id, node_id)
);

CREATE TABLE transmissions (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  channel_id uuid NOT NULL REFERENCES channels ON DELETE CASCADE,
  speaker_id uuid NOT NULL REFERENCES employees,
  is_emergency boolean NOT NULL,
  started_at timestamptz NOT NULL,
  duration_ms integer NOT NULL,
  waveform smallint[] NOT NULL,
  sealed_recording bytea
);
-- Ciphertext does not compress.
ALTER TABLE transmissions ALTER sealed_recording SET STORAGE EXTERNAL;
CREATE INDEX ON transmissions (channel_id, position);
CREATE INDEX ON transmissions (started_at);
CREATE INDEX ON transmissions (speaker_id);

CREATE TABLE hearings (
  transmission_id uuid NOT NULL REFERENCES transmissions ON DELETE CASCADE,
  employee_id uuid NOT NULL REFERENCES employees,
  was_live boolean NOT NULL,
  heard_at timestamptz NOT NULL,
  PRIMARY KEY (transmission_id, employee_id)
);
-- With only its first column, PostgreSQL would search all of a person's hearings to find one.
CREATE INDEX ON hearings (employee_id, transmission_id);

-- The other members at the time of a transmission who are members still.
CREATE VIEW transmission_recipients AS
  SELECT t.id AS transmission_id, m.employee_id, h.was_live, h.heard_at
  FROM transmissions t
  JOIN current_channel_members m
    ON m.channel_id = t.channel_id AND m.joined_at <= t.started_at AND m.employee_id <> t.speaker_id
  LEFT JOIN hearings h ON h.transmission_id = t.id AND h.employee_id = m.employee_id;
`;
