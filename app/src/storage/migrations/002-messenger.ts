// Text that people typed is kept inside JSON, which carries any character through SQLite unchanged.
export const messenger = `
CREATE TABLE employees (id TEXT PRIMARY KEY, seq INTEGER NOT NULL, json TEXT NOT NULL);
CREATE TABLE business_groups (id TEXT PRIMARY KEY, seq INTEGER NOT NULL, json TEXT NOT NULL);

CREATE TABLE chats (
  id TEXT PRIMARY KEY,
  json TEXT NOT NULL,
  is_on_server INTEGER NOT NULL,
  read_seq INTEGER NOT NULL DEFAULT 0,
  -- The phone has every message from this place on.
  start_seq INTEGER NOT NULL DEFAULT 0,
  -- The message at that place, while the server has older ones.
  start_message_id TEXT,
  draft_json TEXT NOT NULL DEFAULT '""'
);

CREATE TABLE messages (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  conversation_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  created_at TEXT NOT NULL,
  is_own INTEGER NOT NULL,
  is_deleted INTEGER NOT NULL,
  is_read INTEGER NOT NULL DEFAULT 0,
  tick_index INTEGER NOT NULL,
  json TEXT NOT NULL
);
CREATE INDEX messages_by_chat ON messages (conversation_id, seq, is_own, is_deleted);
CREATE INDEX messages_by_kind ON messages (kind, created_at) WHERE kind <> 'text';

CREATE TABLE search_texts (seq INTEGER PRIMARY KEY, folded TEXT NOT NULL);
CREATE TRIGGER forget_removed_text AFTER DELETE ON messages
  BEGIN DELETE FROM search_texts WHERE seq = old.seq; END;
CREATE TRIGGER forget_deleted_text AFTER UPDATE OF is_deleted ON messages WHEN new.is_deleted
  BEGIN DELETE FROM search_texts WHERE seq = old.seq; END;

CREATE TABLE unsent_receipts (
  state TEXT NOT NULL,
  message_id TEXT NOT NULL,
  PRIMARY KEY (state, message_id)
) WITHOUT ROWID;

CREATE TABLE outbox (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  conversation_id TEXT NOT NULL,
  state TEXT NOT NULL,
  failure TEXT,
  -- By the phone's own clock.
  queued_at INTEGER NOT NULL,
  json TEXT NOT NULL
);
`;
