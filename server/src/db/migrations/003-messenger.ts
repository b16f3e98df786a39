export const messenger = `
CREATE TABLE change_counters (
  company_id uuid PRIMARY KEY REFERENCES companies,
  last_seq bigint NOT NULL
);

ALTER TABLE employees ADD directory_seq bigint NOT NULL DEFAULT 0;
CREATE INDEX ON employees (company_id, directory_seq, id);

CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  kind text NOT NULL CHECK (kind IN ('direct', 'group', 'business_group')),
  title text,
  created_by uuid NOT NULL REFERENCES employees,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  changed_seq bigint NOT NULL,
  request_id uuid,
  UNIQUE (created_by, request_id)
);
CREATE INDEX ON conversations (company_id, changed_seq) WHERE kind = 'business_group';

CREATE TABLE conversation_members (
  conversation_id uuid REFERENCES conversations,
  employee_id uuid REFERENCES employees,
  joined_seq bigint NOT NULL,
  has_left boolean NOT NULL,
  muted boolean NOT NULL,
  delivered_before_seq bigint NOT NULL DEFAULT 0,
  read_seq bigint NOT NULL,
  last_read_at timestamptz,
  changed_seq bigint NOT NULL,
  PRIMARY KEY (conversation_id, employee_id)
);
CREATE INDEX ON conversation_members (employee_id);

CREATE TYPE tick AS ENUM ('sent', 'delivered_to_some', 'delivered_to_all', 'read');

-- Messages and receipts have no foreign keys. Each batch checks membership once, under the
-- company's lock, where a key would be checked again for every row.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  seq bigint NOT NULL,
  kind text NOT NULL,
  content bytea,
  attachment_id uuid,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  deleted_seq bigint,
  tick tick NOT NULL DEFAULT 'sent',
  tick_seq bigint
);
CREATE INDEX ON messages (conversation_id, seq);
CREATE INDEX ON messages (conversation_id, deleted_seq) WHERE deleted_seq IS NOT NULL;
CREATE INDEX ON messages (sender_id, tick_seq) WHERE tick_seq IS NOT NULL;

CREATE TABLE receipts (
  message_id uuid,
  employee_id uuid,
  delivered_at timestamptz NOT NULL,
  read_at timestamptz,
  PRIMARY KEY (message_id, employee_id)
);

-- Each message once for everyone who may see it: those who were members when it was sent, and still are.
CREATE VIEW visible_messages AS
SELECT member.employee_id AS viewer_id, message.*
FROM messages message JOIN conversation_members member USING (conversation_id)
WHERE NOT member.has_left AND message.seq > member.joined_seq;

CREATE TABLE presence_nodes (
  id uuid PRIMARY KEY,
  alive_until timestamptz NOT NULL
);

CREATE TABLE presences (
  employee_id uuid,
  node_id uuid REFERENCES presence_nodes ON DELETE CASCADE,
  company_id uuid NOT NULL,
  PRIMARY KEY (employee_id, node_id)
);
`;
