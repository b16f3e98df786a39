export const locations = `
-- One row for each employee, so there is nowhere for a trail to build up.
CREATE TABLE location_shares (
  employee_id uuid PRIMARY KEY REFERENCES employees,
  company_id uuid NOT NULL REFERENCES companies,
  session_id uuid NOT NULL REFERENCES sessions,
  share_id uuid,
  ended_share_ids uuid[] NOT NULL,
  sealed_position bytea,
  updated_at timestamptz,
  expires_at timestamptz
);
CREATE INDEX ON location_shares (company_id) WHERE sealed_position IS NOT NULL;
`;
