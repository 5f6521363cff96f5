import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../../components/Loaded/Loaded';
import { PageList } from '../../components/Screen/PageList';
import type { Live } from '../../hooks/useLive';
import { space } from '../../styles/tokens';

interface CardListProps<Item> {
  live: Live<Item[]>;
  header?: ReactElement | null;
  empty: ReactElement;
  card: (item: Item) => ReactElement;
}

const Gap = () => <View style={styles.gap} />;

/** A page of cards, of which only those in view are drawn. */
export function CardList<Item extends { id: string }>({
  live,
  header,
  empty,
  card,
}: CardListProps<Item>) {
  return (
    <PageList
      data={live.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => card(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.gap}
      ListEmptyComponent={<Loaded live={live}>{() => empty}</Loaded>}
    />
  );
}

const styles = StyleSheet.create({ gap: { paddingBottom: space.m } });
