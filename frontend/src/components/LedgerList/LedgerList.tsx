import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedgerPages } from '../../hooks/ledger/useLedger';
import { useRowActions } from '../../hooks/ledger/useRowActions';
import { useDates } from '../../hooks/useDates';
import { useDeferredRead } from '../../hooks/useLive';
import type { LedgerSearch } from '../../services/ledger/ledgerService';
import { space } from '../../styles/tokens';
import { Amount } from '../Amount/Amount';
import { Loaded } from '../Loaded/Loaded';
import { TransactionRow } from '../PaymentRow/TransactionRow';
import { PageList } from '../Screen/PageList';
import { CardSlice } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Section } from '../ui/Section';
import { type DayItem, dayItems } from './dayItems';
import { SwipeAway } from './SwipeAway';

function DayHeading({ item }: { item: DayItem & { kind: 'day' } }) {
  const net = item.netMinor !== 0 && (
    <Amount signed look="detail" colour="muted" minor={item.netMinor} />
  );
  return (
    <View style={styles.day}>
      <Section title={useDates().heading(item.date)} aside={net} />
    </View>
  );
}

function SwipedRow({ item: { row, first, last } }: { item: DayItem & { kind: 'row' } }) {
  const { remove } = useRowActions();
  return (
    <CardSlice first={first} last={last}>
      <SwipeAway onSwiped={() => remove(row)}>
        {dragging => <TransactionRow row={row} disabled={dragging} />}
      </SwipeAway>
    </CardSlice>
  );
}

const keyOf = (item: DayItem) => item.key;
const kindOf = (item: DayItem) => item.kind;
const renderItem = ({ item }: { item: DayItem }) =>
  item.kind === 'day' ? <DayHeading item={item} /> : <SwipedRow item={item} />;

interface LedgerListProps {
  filter: LedgerSearch;
  /** Scrolls away with the rows. */
  top: ReactNode;
  empty: ReactNode;
}

/** The rows that match a filter, newest first and grouped by day. */
export function LedgerList({ filter, top, empty }: LedgerListProps) {
  const live = useDeferredRead(useLedgerPages(filter));
  const { data: pages, hasMore } = live;
  const items = useMemo(
    () => dayItems(pages?.flatMap(page => page.rows) ?? [], hasMore),
    [pages, hasMore]
  );
  return (
    <PageList
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReached={hasMore ? live.loadMore : undefined}
      ListHeaderComponent={<Stack gap="m">{top}</Stack>}
      ListEmptyComponent={
        <View style={styles.empty}>
          <Loaded live={live}>{() => empty}</Loaded>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.m, paddingBottom: space.s },
  empty: { paddingTop: space.m },
});
