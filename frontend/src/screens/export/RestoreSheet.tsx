import { dayAt, type Kind, KIND_NAMES, sumOf, timeAt } from '@evcek/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet/Sheet';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { Row, Stack } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text, type TextProps } from '../../components/ui/Text';
import type { OpenBackup } from '../../hooks/export/useRestore';
import { useAccount } from '../../hooks/session/useAccount';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import type { Backup } from '../../services/export/backup/backupFormat';
import type { Standing } from '../../services/export/backup/standings';
import { NamedRecords } from './NamedRecords';

interface RestoreSheetProps extends OpenBackup {
  onRestore: (backup: Backup, withDeleted: boolean) => void;
  onClose: () => void;
}

function Count({ label, count, ...text }: TextProps & { label: string; count: number }) {
  const written = useMoney().count(count);
  return (
    count > 0 && (
      <Row spread accessible>
        <Text look="detail" {...text}>
          {label}
        </Text>
        <Text look="detail" {...text}>
          {written}
        </Text>
      </Row>
    )
  );
}

/** What restoring a file would do, before anything is written. */
export function RestoreSheet({ backup, preview, onRestore, onClose }: RestoreSheetProps) {
  const { t } = useTranslation();
  const dates = useDates();
  const { email } = useAccount();
  const [withDeleted, setWithDeleted] = useState(false);

  const countOf = (standing: Standing) =>
    sumOf(KIND_NAMES, kind => preview[standing].counts[kind] ?? 0);
  const returning: Standing[] = withDeleted ? ['deleted', 'missing'] : ['missing'];
  const coming = (kind: Kind) => sumOf(returning, standing => preview[standing].counts[kind] ?? 0);
  const total = sumOf(KIND_NAMES, coming);
  const named = (standing: 'deleted' | 'missing') => (
    <NamedRecords
      title={t(`backup.names.${standing}`)}
      rows={preview[standing].named}
      total={countOf(standing)}
    />
  );

  return (
    <Sheet title={t('backup.restoreTitle')} onClose={onClose}>
      <RowsCard>
        <ListRow
          icon="archive"
          title={`${dates.long(dayAt(backup.createdAt))} ${timeAt(backup.createdAt)}`}
          detail={backup.account}
        />
      </RowsCard>
      {backup.account !== email && <Notice tone="warning" text={t('backup.otherAccount')} />}
      <Card>
        <Stack gap="xs">
          {total === 0 && <Text look="strong">{t('backup.nothingNew')}</Text>}
          <Count look="strong" label={t('backup.toAdd')} count={total} />
          {[...KIND_NAMES]
            .sort((a, b) => coming(b) - coming(a))
            .map(kind => (
              <Count key={kind} label={t(`backup.kinds.${kind}`)} count={coming(kind)} />
            ))}
          {(['present', 'shared'] as const).map(standing => (
            <Count
              key={standing}
              colour="muted"
              label={t(`backup.skipped.${standing}`)}
              count={countOf(standing)}
            />
          ))}
        </Stack>
      </Card>
      {countOf('deleted') > 0 && (
        <RowsCard>
          <SwitchRow
            title={t('backup.withDeleted')}
            detail={t('backup.deleted', { count: countOf('deleted') })}
            on={withDeleted}
            onChange={setWithDeleted}
          />
        </RowsCard>
      )}
      {withDeleted && named('deleted')}
      <Button
        label={t('backup.restore')}
        disabled={total === 0}
        onPress={() => onRestore(backup, withDeleted)}
      />
      {named('missing')}
    </Sheet>
  );
}
