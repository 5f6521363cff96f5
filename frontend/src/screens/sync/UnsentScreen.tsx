import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useUnsent, useUnsentActions } from '../../hooks/sync/useUnsent';
import { UnsentCard } from './UnsentCard';

export function UnsentScreen() {
  const { t } = useTranslation();
  const live = useUnsent();
  const { keep, discard } = useUnsentActions();
  const entries = live.data ?? [];

  const footer = entries.length > 1 && (
    <>
      {entries.some(entry => entry.canKeep) && (
        <Button label={t('unsent.keepAll')} onPress={() => keep(entries)} />
      )}
      <Button kind="plain" label={t('unsent.discardAll')} onPress={() => discard(entries)} />
    </>
  );
  return (
    <Screen ownScroll title={t('unsent.title')} footer={footer}>
      <PageList
        data={entries}
        renderItem={({ item }) => <UnsentCard entry={item} />}
        keyExtractor={entry => String(entry.seq)}
        ListHeaderComponent={entries.length > 0 ? <Notice text={t('unsent.text')} /> : null}
        ListEmptyComponent={
          <Loaded live={live}>
            {() => <EmptyState icon="cloud-done" tone="income" text={t('unsent.empty')} />}
          </Loaded>
        }
      />
    </Screen>
  );
}
