export const calls = `
CREATE TABLE call_records (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  caller_id uuid NOT NULL REFERENCES employees,
  callee_id uuid NOT NULL REFERENCES employees,
  state text NOT NULL CHECK (state IN ('ringing', 'connected', 'ended', 'missed', 'declined')),
  end_reason text,
  stream_id integer,
  started_at timestamptz NOT NULL,
  connected_at timestamptz,
  duration_s integer NOT NULL,
  revision integer NOT NULL
);
CREATE INDEX ON call_records (caller_id, started_at);

-- The primary key is the rule that nobody is on two calls.
CREATE TABLE call_seats (
  employee_id uuid PRIMARY KEY REFERENCES employees,
  company_id uuid NOT NULL REFERENCES companies,
  call_id uuid NOT NULL REFERENCES call_records,
  session_id uuid,
  connection_id uuid,
  microphone text NOT NULL CHECK (microphone IN ('on', 'muted', 'held')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON call_seats (call_id);
`;
