import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { Amount } from '../../components/Amount/Amount';
import { IconButton } from '../../components/ui/IconButton';
import { Detail } from '../../components/ui/Text';
import { useUnsentActions } from '../../hooks/sync/useUnsent';
import { useRecordWords } from '../../hooks/useRecordWords';
import type { UnsentEntry } from '../../services/sync/unsentService';

export function UnsentCard({ entry }: { entry: UnsentEntry }) {
  const { t } = useTranslation();
  const { keep, discard } = useUnsentActions();
  const { minor, ...words } = useRecordWords()(entry);
  const { canKeep, leavesHousehold, reason } = entry;

  return (
    <ActionCard
      {...words}
      tone="warning"
      value={minor !== null && <Amount minor={minor} />}
      control={
        <IconButton
          kind="bare"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => discard([entry])}
        />
      }
      action={canKeep ? { label: t('unsent.keep'), onPress: () => keep([entry]) } : undefined}
    >
      <Detail>{t(`unsent.reasons.${reason}`)}</Detail>
      {canKeep && leavesHousehold && <Detail>{t('unsent.leavesHousehold')}</Detail>}
    </ActionCard>
  );
}
