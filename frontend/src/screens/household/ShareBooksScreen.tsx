import { signedAmount } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount/Amount';
import { MonthPicker } from '../../components/Calendar/MonthPicker';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PageList } from '../../components/Screen/PageList';
import { Screen } from '../../components/Screen/Screen';
import { Button } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useCategories } from '../../hooks/categories/useCategories';
import { useShareBooks } from '../../hooks/household/useShareBooks';
import type { SharingSwitch } from '../../hooks/household/useSharingSwitches';
import { useDates } from '../../hooks/useDates';
import type { LedgerRow } from '../../services/ledger/ledgerQueries';
import { space } from '../../styles/tokens';

/** A heading, or a row of the card under it. */
type Item = string | { entry: SharingSwitch | LedgerRow; first: boolean; last: boolean };

const section = (title: string, entries: readonly (SharingSwitch | LedgerRow)[]): Item[] => [
  title,
  ...entries.map((entry, at) => ({ entry, first: at === 0, last: at === entries.length - 1 })),
];

const keyOf = (item: Item) => (typeof item === 'string' ? item : item.entry.id);
const typeOf = (item: Item) => (typeof item === 'string' ? 'heading' : String('on' in item.entry));

function MovingRow({ row }: { row: LedgerRow }) {
  const { icon, name } = useCategories().categoryOf(row.categoryId);
  return (
    <ListRow
      icon={icon}
      tone={row.type === 'expense' ? 'expense' : 'income'}
      title={row.note || name}
      detail={useDates().short(row.date)}
      value={<Amount signed minor={signedAmount(row)} />}
    />
  );
}

/** Names everything that will be shared, down to each transaction. */
export function ShareBooksScreen() {
  const { t } = useTranslation();
  const { from, groups, count, pages, ready, busy, setFrom, setSwitch, share } = useShareBooks();
  const rows = pages.data?.flatMap(page => page.rows) ?? [];
  const items = [
    ...groups.flatMap(({ title, switches }) => section(title, switches)),
    ...(rows.length > 0 ? section(t('shareBooks.rows', { count }), rows) : []),
  ];

  function renderItem({ item }: { item: Item }) {
    if (typeof item === 'string')
      return (
        <View style={styles.heading}>
          <Section title={item} />
        </View>
      );
    const { entry, ...place } = item;
    if (!('on' in entry))
      return (
        <CardSlice {...place}>
          <MovingRow row={entry} />
        </CardSlice>
      );
    const { id, ...choice } = entry;
    return (
      <CardSlice {...place}>
        <SwitchRow {...choice} onChange={on => setSwitch(id, on)} />
      </CardSlice>
    );
  }

  return (
    <Screen
      ownScroll
      title={t('shareBooks.title')}
      subtitle={t('shareBooks.from')}
      footer={
        <Button label={t('shareBooks.share')} disabled={!ready} busy={busy} onPress={share} />
      }
    >
      <PageList
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onEndReached={pages.hasMore ? pages.loadMore : undefined}
        ListHeaderComponent={
          <Stack gap="m">
            <MonthPicker period={from} onChange={setFrom} />
            <Notice text={t('shareBooks.text')} />
          </Stack>
        }
        ListFooterComponent={
          rows.length === 0 ? (
            <View style={styles.heading}>
              <Loaded live={pages}>
                {() => <EmptyState icon="receipt" text={t('shareBooks.empty')} />}
              </Loaded>
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
