import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useRecordWords } from '../../hooks/useRecordWords';
import type { BackupRow } from '../../services/export/backup/backupFormat';

const SHOWN_AT_FIRST = 5;

interface NamedRecordsProps {
  title: string;
  rows: BackupRow[];
  /** Counts those that are not among `rows` too. */
  total: number;
}

export function NamedRecords({ title, rows, total }: NamedRecordsProps) {
  const { t } = useTranslation();
  const describe = useRecordWords(rows);
  const [whole, setWhole] = useState(rows.length <= SHOWN_AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowsCard>
        {rows.slice(0, whole ? undefined : SHOWN_AT_FIRST).map(row => {
          const { minor, ...words } = describe(row);
          const value = minor !== null && <Amount minor={minor} />;
          return <ListRow key={row.kind + row.id} {...words} value={value} />;
        })}
        {!whole && (
          <Button kind="plain" label={t('backup.showMore')} onPress={() => setWhole(true)} />
        )}
      </RowsCard>
      {whole && total > rows.length && (
        <Detail>{t('backup.unnamed', { count: total - rows.length })}</Detail>
      )}
    </Section>
  );
}
