/** The thread with the assistant. It stays on the phone. */
export const chat = `
CREATE TABLE chat (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  role TEXT NOT NULL,
  text TEXT NOT NULL,
  builtIn INTEGER NOT NULL,
  createdAt INTEGER NOT NULL
);
`;
