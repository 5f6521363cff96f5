/** Finds imported lines by their content and by their row, and keeps what each import wrote. */
export const imports = `
CREATE INDEX importLine_key ON records (data ->> 'key') WHERE kind = 'importLine';
CREATE INDEX importLine_row ON records (data ->> 'rowId') WHERE kind = 'importLine';

CREATE TABLE imports (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL,
  added INTEGER NOT NULL,
  matched INTEGER NOT NULL
);

CREATE TABLE importChanges (
  part INTEGER PRIMARY KEY,
  importId INTEGER NOT NULL,
  changes TEXT NOT NULL
);
`;
