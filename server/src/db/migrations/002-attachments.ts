export const attachments = `
CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  uploader_id uuid NOT NULL REFERENCES employees,
  message_id uuid,
  storage_key uuid,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  file_name bytea NOT NULL,
  source text NOT NULL CHECK (source IN ('device', 'cloud_drive', 'ecm')),
  source_ref bytea,
  thumb_key uuid,
  thumb_bytes integer,
  expires_at timestamptz
);
CREATE INDEX ON attachments (uploader_id);
CREATE INDEX ON attachments (message_id);
CREATE INDEX ON attachments (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE stray_files (
  storage_key uuid PRIMARY KEY,
  remove_at timestamptz NOT NULL
);
CREATE INDEX ON stray_files (remove_at);
`;
