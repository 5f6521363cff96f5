/** Writes that the server did not take, kept until the user decides what becomes of them. */
export const unsent = `
CREATE TABLE unsent (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  data TEXT NOT NULL,
  reason TEXT NOT NULL
);
`;
