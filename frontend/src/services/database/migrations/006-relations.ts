const columnsOf = (row: string) => `
  ${row}.data ->> 'date', ${row}.seq, ${row}.scope, ${row}.data ->> 'type', ${row}.data ->> 'status',
  ${row}.data ->> 'categoryId', ${row}.data ->> 'amountMinor', ${row}.folded,
  ${row}.data ->> 'templateId', ${row}.data ->> 'reminderId', ${row}.data ->> 'billPeriod',
  ${row}.data ->> '$.instalment.planId', ${row}.data ->> 'cardId', ${row}.data ->> 'propertyId',
  ${row}.data ->> 'partOf'`;

const ENTER_LEDGER = `INSERT INTO ledger SELECT ${columnsOf('NEW')} WHERE NEW.data IS NOT NULL;`;

const LEAVE_LEDGER = `DELETE FROM ledger WHERE date = OLD.data ->> 'date' AND seq = OLD.seq;`;

/** Gives `ledger` a column and an index for each record that a transaction can point at. */
export const relations = `
ALTER TABLE ledger ADD COLUMN templateId TEXT;
ALTER TABLE ledger ADD COLUMN reminderId TEXT;
ALTER TABLE ledger ADD COLUMN billPeriod TEXT;
ALTER TABLE ledger ADD COLUMN planId TEXT;
ALTER TABLE ledger ADD COLUMN cardId TEXT;
ALTER TABLE ledger ADD COLUMN propertyId TEXT;
ALTER TABLE ledger ADD COLUMN partOf INTEGER;

UPDATE ledger SET templateId = data ->> 'templateId', planId = data ->> '$.instalment.planId'
FROM records WHERE records.seq = ledger.seq
  AND coalesce(data ->> 'templateId', data ->> 'instalment') IS NOT NULL;

CREATE INDEX ledger_bill ON ledger (templateId, reminderId, billPeriod, status, partOf)
  WHERE billPeriod IS NOT NULL;
CREATE INDEX ledger_plan ON ledger (planId) WHERE planId IS NOT NULL;
CREATE INDEX ledger_card ON ledger (cardId, date) WHERE cardId IS NOT NULL;
CREATE INDEX ledger_property ON ledger (propertyId, date) WHERE propertyId IS NOT NULL;

DROP TRIGGER transaction_added;
CREATE TRIGGER transaction_added AFTER INSERT ON records WHEN NEW.kind = 'transaction'
BEGIN ${ENTER_LEDGER} END;

DROP TRIGGER transaction_changed;
CREATE TRIGGER transaction_changed AFTER UPDATE OF data, scope ON records
WHEN NEW.kind = 'transaction' AND (NEW.data IS NOT OLD.data OR NEW.scope <> OLD.scope)
BEGIN ${LEAVE_LEDGER} ${ENTER_LEDGER} END;
`;
