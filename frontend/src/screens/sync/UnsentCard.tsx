import { signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionCard } from '../../components/ActionCard/ActionCard';
import { Amount } from '../../components/Amount/Amount';
import { IconButton } from '../../components/ui/IconButton';
import { Detail } from '../../components/ui/Text';
import { useUnsentActions } from '../../hooks/sync/useUnsent';
import { useCategories } from '../../hooks/categories/useCategories';
import { useDates } from '../../hooks/useDates';
import { joinDetails } from '../../i18n/joinDetails';
import type { UnsentEntry } from '../../services/sync/unsentService';
import { space } from '../../styles/tokens';

function amountOf({ kind, data }: UnsentEntry) {
  if (kind === 'transaction' || kind === 'template') return signedAmount(data);
  if (kind === 'reminder' || kind === 'contribution') return data.amountMinor;
  if (kind === 'goal') return data.targetMinor;
  return kind === 'budget' ? data.limitMinor : null;
}

function ownNameOf({ data }: UnsentEntry) {
  if ('title' in data) return data.title;
  if ('name' in data) return data.name;
  return 'note' in data ? data.note : null;
}

export function UnsentCard({ entry }: { entry: UnsentEntry }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { categoryOf } = useCategories();
  const { keep, discard } = useUnsentActions();
  const { data, canKeep } = entry;
  const category = 'categoryId' in data && data.categoryId ? categoryOf(data.categoryId) : null;
  const kind = t(`unsent.kinds.${entry.kind}`);
  const name = ownNameOf(entry) || category?.name;
  const minor = amountOf(entry);

  return (
    <View style={styles.spaced}>
      <ActionCard
        icon={category?.icon ?? 'document-text'}
        tone="warning"
        title={name || kind}
        detail={joinDetails(
          name && kind,
          'date' in data && dates.short(data.date),
          'period' in data && dates.month(data.period)
        )}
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
        <Detail>{t(`unsent.reasons.${entry.reason}`)}</Detail>
      </ActionCard>
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: space.m } });
