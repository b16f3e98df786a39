export const documentSources = `
CREATE TABLE document_sources (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('webdav', 'cmis')),
  address text NOT NULL,
  authorization_url text NOT NULL,
  token_url text NOT NULL,
  client_id text NOT NULL,
  sealed_client_secret bytea,
  scope text NOT NULL,
  revision integer NOT NULL
);
CREATE INDEX ON document_sources (company_id);

CREATE TABLE source_credentials (
  employee_id uuid NOT NULL REFERENCES employees,
  source_id uuid NOT NULL REFERENCES document_sources ON DELETE CASCADE,
  source_revision integer NOT NULL,
  sealed_tokens bytea NOT NULL,
  refreshing_until timestamptz,
  PRIMARY KEY (employee_id, source_id)
);
CREATE INDEX ON source_credentials (source_id);
`;
