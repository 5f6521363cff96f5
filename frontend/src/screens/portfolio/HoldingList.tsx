import type { Valued } from '@evcek/core';
import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageList } from '../../components/Screen/PageList';
import { Button } from '../../components/ui/Button';
import { CardSlice } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import type { ShownHolding } from '../../services/portfolio/portfolioQueries';
import type { Overview } from '../../services/portfolio/portfolioService';
import { space } from '../../styles/tokens';
import { YieldComparison } from '../property/YieldComparison';
import { HoldingRow } from './HoldingRow';

type Item =
  | { type: 'yields'; key: string }
  | { type: 'heading'; key: string; aside: string }
  | { type: 'row'; key: string; row: Valued<ShownHolding>; first: boolean; last: boolean };

function group(title: string, aside: string, rows: readonly Valued<ShownHolding>[]): Item[] {
  const items = rows.map((row, index): Item => ({
    type: 'row',
    key: row.holding.scope + row.holding.id,
    row,
    first: index === 0,
    last: index === rows.length - 1,
  }));
  return items.length > 0 ? [{ type: 'heading', key: title, aside }, ...items] : [];
}

const YIELDS: Item = { type: 'yields', key: 'yields' };

type HoldingListProps = Partial<FlashListProps<Item>> & { overview?: Overview };

/** Holdings by class, then what does not count: other members', those sold and those put away. */
export function HoldingList({ overview, ...list }: HoldingListProps) {
  const { t } = useTranslation();
  const { percent } = useMoney();
  const [showsPutAway, setShowsPutAway] = useState(false);
  const items = useMemo(() => {
    if (!overview) return [];
    const { classes, totalMinor, others, sold, putAway } = overview;
    return [
      ...classes.flatMap(({ assetClass, valueMinor, rows }) => [
        ...group(
          t(`assetClasses.${assetClass}`),
          joinDetails(
            assetClass === 'gold' && t('holding.metalValue'),
            valueMinor > 0n && percent(valueMinor, totalMinor)
          ),
          rows
        ),
        ...(assetClass === 'property' ? [YIELDS] : []),
      ]),
      ...group(t('portfolio.others'), t('portfolio.notCounted'), others),
      ...group(t('portfolio.sold'), t('portfolio.notCounted'), sold),
      ...group(t('putAway.list'), t('portfolio.notCounted'), showsPutAway ? putAway : []),
    ];
  }, [overview, showsPutAway, percent, t]);
  // FlashList can stay blank when rows come back to a list that has lost them all, so it starts anew.
  const isEmptied = items.length === 0 && !!overview?.putAway.length;

  return (
    <PageList
      key={String(isEmptied)}
      {...list}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListFooterComponent={
        overview?.putAway.length && !showsPutAway ? (
          <Button kind="plain" label={t('putAway.show')} onPress={() => setShowsPutAway(true)} />
        ) : null
      }
      renderItem={({ item }) =>
        item.type === 'yields' ? (
          <YieldComparison />
        ) : item.type === 'heading' ? (
          <View style={styles.heading}>
            <Section title={item.key} aside={<Detail>{item.aside}</Detail>} />
          </View>
        ) : (
          <CardSlice first={item.first} last={item.last}>
            {overview && <HoldingRow {...item.row} rates={overview.rates} />}
          </CardSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
