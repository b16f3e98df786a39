export const accounts = `
CREATE TABLE companies (
  id uuid PRIMARY KEY,
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  country text NOT NULL,
  plan text NOT NULL CHECK (plan IN ('free', 'paid')),
  wrapped_key bytea NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE employees (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  phone_e164 text NOT NULL,
  full_name text NOT NULL,
  job_title text,
  team text,
  photo_key text,
  role text NOT NULL CHECK (role IN ('employee', 'admin')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'deactivated')),
  last_seen_at timestamptz,
  UNIQUE (company_id, phone_e164)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  employee_id uuid NOT NULL REFERENCES employees,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX ON sessions (employee_id);
`;
