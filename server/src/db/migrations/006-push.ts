export const push = `
-- Keyed by session, so that nobody can take a colleague's pushes away by naming their token.
CREATE TABLE push_devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  employee_id uuid NOT NULL REFERENCES employees,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  token text NOT NULL,
  has_sound boolean NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON push_devices (employee_id);
CREATE INDEX ON push_devices (token);
`;
