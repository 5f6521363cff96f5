/** What merging by field needs: each row's stamps and earlier versions, and the list of clashes. */
export const merge = `
ALTER TABLE records ADD COLUMN stamps TEXT;
ALTER TABLE records ADD COLUMN offeredStamp INTEGER;
ALTER TABLE records ADD COLUMN earlier TEXT;
ALTER TABLE records ADD COLUMN reoffered INTEGER;

CREATE TABLE clashes (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  clash TEXT NOT NULL UNIQUE
);
CREATE INDEX clashes_row ON clashes (kind, id);

UPDATE unsent SET reason = 'parentGone' WHERE reason = 'goalGone';
`;
