import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../../components/Loaded/Loaded';
import { PageList } from '../../components/Screen/PageList';
import { Stack } from '../../components/ui/Layout';
import type { Live } from '../../hooks/useLive';
import { space } from '../../styles/tokens';

interface CardListProps<Item> {
  live: Live<Item[]>;
  /** What goes above the cards. */
  children: ReactNode;
  empty: ReactElement;
  card: (item: Item) => ReactElement;
}

/** About three cards. */
const DRAW_AHEAD = 600;

const Gap = () => <View style={styles.gap} />;

/** A page of cards, of which only those in view are drawn. */
export function CardList<Item extends { id: string }>({
  live,
  children,
  empty,
  card,
}: CardListProps<Item>) {
  return (
    <PageList
      data={live.data}
      drawDistance={DRAW_AHEAD}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => card(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <Stack gap="m">
          {children}
          <View />
        </Stack>
      }
      ListEmptyComponent={<Loaded live={live}>{() => empty}</Loaded>}
    />
  );
}

const styles = StyleSheet.create({ gap: { paddingBottom: space.m } });
