import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLedgerPages } from '../../hooks/ledger/useLedger';
import { useRowActions } from '../../hooks/ledger/useRowActions';
import { isEditable, type Selection } from '../../hooks/ledger/useSelection';
import { useDates } from '../../hooks/useDates';
import { useDeferredRead } from '../../hooks/useLive';
import type { LedgerSearch } from '../../services/ledger/ledgerService';
import { space } from '../../styles/tokens';
import { Amount } from '../Amount/Amount';
import { Loaded } from '../Loaded/Loaded';
import { TransactionRow, type TransactionRowProps } from '../PaymentRow/TransactionRow';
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

function ListedRow(props: TransactionRowProps) {
  const { row, selected } = props;
  const { remove } = useRowActions();
  const selecting = selected !== undefined;
  if (!isEditable(row)) return <TransactionRow row={row} disabled={selecting} />;
  if (selecting) return <TransactionRow {...props} />;
  return (
    <SwipeAway onSwiped={() => remove(row)}>
      {dragging => <TransactionRow {...props} disabled={dragging} />}
    </SwipeAway>
  );
}

const keyOf = (item: DayItem) => item.key;
const kindOf = (item: DayItem) => item.kind;

export interface LedgerListProps {
  filter: LedgerSearch;
  /** Scrolls away with the rows. */
  top: ReactNode;
  empty: ReactNode;
  selection?: Selection;
}

/** The rows that match a filter, newest first and grouped by day. */
export function LedgerList({ filter, top, empty, selection }: LedgerListProps) {
  const live = useDeferredRead(useLedgerPages(filter));
  const { picked, toggle } = selection ?? {};
  const { data: pages, hasMore } = live;
  const items = useMemo(
    () => dayItems(pages?.flatMap(page => page.rows) ?? [], hasMore),
    [pages, hasMore]
  );
  const renderItem = useCallback(
    ({ item }: { item: DayItem }) =>
      item.kind === 'day' ? (
        <DayHeading item={item} />
      ) : (
        <CardSlice first={item.first} last={item.last}>
          <ListedRow row={item.row} selected={picked?.has(item.row.id)} onSelect={toggle} />
        </CardSlice>
      ),
    [picked, toggle]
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
