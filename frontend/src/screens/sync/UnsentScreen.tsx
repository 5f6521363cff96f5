import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { Stack } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useClashActions, useClashes } from '../../hooks/sync/useClashes';
import { useUnsent, useUnsentActions } from '../../hooks/sync/useUnsent';
import { space } from '../../styles/tokens';
import { ClashCard } from './ClashCard';
import { UnsentCard } from './UnsentCard';

/** All that sync leaves for the user to decide: clashes, and then rows that were not sent. */
export function UnsentScreen() {
  const { t } = useTranslation();
  const [liveClashes, liveUnsent] = [useClashes(), useUnsent()];
  const { keep, discard } = useUnsentActions();
  const { dismiss } = useClashActions();
  const [clashes, unsent] = [liveClashes.data ?? [], liveUnsent.data ?? []];
  const onlyUnsent = clashes.length === 0 && unsent.length > 0;

  const footer = onlyUnsent
    ? unsent.length > 1 && (
        <>
          {unsent.some(entry => entry.canKeep) && (
            <Button label={t('unsent.keepAll')} onPress={() => keep(unsent)} />
          )}
          <Button kind="plain" label={t('unsent.discardAll')} onPress={() => discard(unsent)} />
        </>
      )
    : clashes.length > 1 && (
        <Button kind="plain" label={t('clashes.dismissAll')} onPress={() => dismiss(clashes)} />
      );
  const empty = () => <EmptyState icon="cloud-done" tone="income" text={t('unsent.empty')} />;

  return (
    <Screen
      ownScroll
      title={t(onlyUnsent ? 'unsent.title' : 'clashes.title')}
      actions={clashes.length > 0 && <PrivacyButton />}
      footer={footer}
    >
      <PageList
        data={[...clashes, ...unsent]}
        keyExtractor={item => `${'reason' in item} ${item.seq}`}
        getItemType={item => Number('reason' in item)}
        renderItem={({ item, index }) => (
          <Stack gap="m" style={index > 0 && styles.spaced}>
            {item === clashes[0] && <Notice text={t('clashes.text')} />}
            {item === unsent[0] && index > 0 && <Section title={t('unsent.title')} />}
            {item === unsent[0] && <Notice text={t('unsent.text')} />}
            {'reason' in item ? <UnsentCard entry={item} /> : <ClashCard entry={item} />}
          </Stack>
        )}
        ListEmptyComponent={
          <Loaded live={liveClashes}>{() => <Loaded live={liveUnsent}>{empty}</Loaded>}</Loaded>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: space.m } });
