import type { Group, Item } from '@evcek/core/src/rules/import';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageList } from '../../components/Screen/PageList';
import { Button } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Detail } from '../../components/ui/Text';
import type { PreviewState } from '../../hooks/import/usePreview';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../styles/tokens';
import { LineRow } from './LineRow';

/** A long group starts folded, so that the groups under it are not out of reach. */
const SHOWN_AT_FIRST = 20;

type Piece =
  | { kind: 'heading' | 'more'; group: Group; count: number }
  | { kind: 'line'; item: Item; first: boolean; last: boolean };

function piecesOf(groups: Record<Group, Item[]>, unfolded: readonly Group[]) {
  return (Object.keys(groups) as Group[]).flatMap((group): Piece[] => {
    const count = groups[group].length;
    const shown = groups[group].slice(0, unfolded.includes(group) ? count : SHOWN_AT_FIRST);
    if (count === 0) return [];
    return [
      { kind: 'heading', group, count },
      ...shown.map((item, at): Piece => ({
        kind: 'line',
        item,
        first: at === 0,
        last: at === count - 1,
      })),
      ...(shown.length < count ? [{ kind: 'more', group, count } as const] : []),
    ];
  });
}

interface LineListProps {
  state: PreviewState;
  summary: ReactElement;
  onOpen: (index: number) => void;
}

export function LineList({ state, summary, onOpen }: LineListProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const [unfolded, setUnfolded] = useState<Group[]>([]);
  const { groups } = state.preview;
  const pieces = useMemo(() => piecesOf(groups, unfolded), [groups, unfolded]);

  function draw(piece: Piece) {
    if (piece.kind === 'line') {
      const { item, first, last } = piece;
      return (
        <CardSlice first={first} last={last}>
          <LineRow item={item} onPress={() => onOpen(item.index)} />
          {item.laterParts ? (
            <SwitchRow
              title={t('importing.planOffer', { count: item.laterParts })}
              on={item.choice.restOfPlan === true}
              onChange={restOfPlan => state.chooseLine(item, { restOfPlan })}
            />
          ) : null}
        </CardSlice>
      );
    }
    const { group, count } = piece;
    return piece.kind === 'heading' ? (
      <View style={styles.heading}>
        <Section
          title={t(`importing.groups.${group}`)}
          aside={<Detail>{money.count(count)}</Detail>}
        />
      </View>
    ) : (
      <CardSlice first={false} last>
        <Button
          kind="plain"
          label={t('importing.showAll', { count })}
          onPress={() => setUnfolded([...unfolded, group])}
        />
      </CardSlice>
    );
  }

  return (
    <PageList
      data={pieces}
      ListHeaderComponent={summary}
      keyExtractor={piece =>
        piece.kind === 'line' ? String(piece.item.index) : piece.kind + piece.group
      }
      getItemType={piece => piece.kind}
      renderItem={({ item }) => draw(item)}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
