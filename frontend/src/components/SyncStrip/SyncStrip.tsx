import { writePercent } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHousehold } from '../../hooks/household/useHousehold';
import { useHasLasted, useSyncStatus, useWaitingWrites } from '../../hooks/household/useSyncStatus';
import { useUnsentCount } from '../../hooks/household/useUnsent';
import { useNavigate } from '../../hooks/useNavigate';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { Card, RowsCard } from '../ui/Card';
import { IconCircle } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Layout';
import { MenuRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Detail, Text } from '../ui/Text';

function Progress({ done }: { done: number }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!useHasLasted() && done === 0) return null;
  return (
    <Card>
      <Row spread>
        <Text look="strong">{t('sync.progress')}</Text>
        <Detail>{writePercent(done, 1, { places: 0 })}</Detail>
      </Row>
      <ProgressBar label={t('sync.progress')} part={done} whole={1} fill={palette.accent} />
    </Card>
  );
}

function Trouble({ trouble }: { trouble: 'offline' | 'storage' }) {
  const { t } = useTranslation();
  const { count, retry } = useWaitingWrites();
  return (
    <Card style={styles.snug}>
      <Row gap="m">
        <IconCircle name={trouble === 'offline' ? 'cloud-offline' : 'warning'} tone="warning" />
        <Stack grow>
          <Row wrap gap="xs">
            <Text look="strong">{t(`sync.${trouble}`)}</Text>
            {count > 0 && <Pill tone="warning" label={t('sync.waiting', { count })} />}
          </Row>
          <Detail>{t(`sync.${trouble}Text`)}</Detail>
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
