/** Entry N takes the database to version N + 1. A released entry is never edited. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE sets (
     user_id TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL,
     PRIMARY KEY (user_id, id)
   );
   CREATE TABLE pending_changes (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL, writer_id TEXT NOT NULL, client_seq INTEGER NOT NULL,
     slot TEXT, payload TEXT NOT NULL, refusal TEXT,
     UNIQUE (writer_id, client_seq), UNIQUE (user_id, slot)
   );
   CREATE TABLE downloads (
     user_id TEXT NOT NULL, set_id TEXT NOT NULL, json TEXT NOT NULL, bundle TEXT,
     PRIMARY KEY (user_id, set_id)
   );
   CREATE TABLE notes (
     user_id TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL,
     PRIMARY KEY (user_id, key)
   );`,
];
