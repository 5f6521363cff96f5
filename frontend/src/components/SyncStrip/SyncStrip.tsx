import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHousehold } from '../../hooks/household/useHousehold';
import {
  useFirstDownload,
  useSyncStatus,
  useWaitingWrites,
} from '../../hooks/household/useSyncStatus';
import { useUnsentCount } from '../../hooks/sync/useUnsent';
import { useHasLasted } from '../../hooks/useHasLasted';
import { useNavigate } from '../../hooks/useNavigate';
import type { SyncTrouble } from '../../services/sync/syncService';
import { space } from '../../styles/tokens';
import { ProgressCard } from '../ProgressCard/ProgressCard';
import { Card, RowsCard } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { MenuRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Detail, Text } from '../ui/Text';
import { HouseholdNews } from './HouseholdNews';

const ICONS = {
  offline: 'cloud-offline',
  notDownloaded: 'cloud-offline',
  storage: 'warning',
  updateRequired: 'arrow-up-circle',
  serverOutdated: 'server',
  accountFull: 'archive',
} as const;

function Progress({ done }: { done: number }) {
  const { t } = useTranslation();
  return (useHasLasted() || done > 0) && <ProgressCard label={t('sync.progress')} done={done} />;
}

function Trouble({ trouble }: { trouble: SyncTrouble }) {
  const { t } = useTranslation();
  const { count, retry } = useWaitingWrites();
  const { complete } = useFirstDownload();
  const cause = trouble === 'offline' && !complete ? 'notDownloaded' : trouble;
  return (
    <Card style={styles.snug}>
      <Row gap="m">
        <IconCircle name={ICONS[cause]} tone="warning" />
        <Stack grow>
          <Row wrap gap="xs">
            <Text look="strong">{t(`sync.troubles.${cause}.title`)}</Text>
            {count > 0 && <Pill tone="warning" label={t('sync.waiting', { count })} />}
          </Row>
          <Detail>{t(`sync.troubles.${cause}.text`)}</Detail>
        </Stack>
        <IconButton kind="bare" icon="refresh" label={t('sync.retry')} onPress={retry} />
      </Row>
    </Card>
  );
}

/** What the user should know about sync. While all is well it takes no room. */
export function SyncStrip() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { trouble, progress } = useSyncStatus();
  const unsent = useUnsentCount();
  const onHold = useHousehold().data?.onHold ?? false;

  return (
    <>
      {trouble ? <Trouble trouble={trouble} /> : progress !== null && <Progress done={progress} />}
      <HouseholdNews />
      {(onHold || unsent > 0) && (
        <RowsCard>
          {onHold && (
            <MenuRow
              icon="people"
              tone="warning"
              title={t('sync.rejoin')}
              detail={t('sync.rejoinText')}
              onPress={() => navigate('Household')}
            />
          )}
          {unsent > 0 && (
            <MenuRow
              icon="alert-circle"
              tone="expense"
              title={t('unsent.count', { count: unsent })}
              detail={t('unsent.hint')}
              onPress={() => navigate('Unsent')}
            />
          )}
        </RowsCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({ snug: { padding: space.m, paddingRight: space.xs } });
