import { type Valued, writePercent } from '@evcek/core';
import type { FlashListProps } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageList } from '../../components/Screen/PageList';
import { CardSlice } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Detail } from '../../components/ui/Text';
import { joinDetails } from '../../i18n/joinDetails';
import type { Overview, ShownHolding } from '../../services/portfolio/portfolioService';
import { space } from '../../styles/tokens';
import { HoldingRow } from './HoldingRow';

type Item =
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

const itemsOf = ({ classes, totalMinor, others, sold }: Overview, t: TFunction) => [
  ...classes.flatMap(({ assetClass, valueMinor, rows }) =>
    group(
      t(`assetClasses.${assetClass}`),
      joinDetails(
        assetClass === 'gold' && t('holding.metalValue'),
        valueMinor > 0n && writePercent(valueMinor, totalMinor)
      ),
      rows
    )
  ),
  ...group(t('portfolio.others'), t('portfolio.notCounted'), others),
  ...group(t('portfolio.sold'), t('portfolio.notCounted'), sold),
];

type HoldingListProps = Partial<FlashListProps<Item>> & { overview?: Overview };

/** Holdings by class, then what does not count: other members' and those sold. */
export function HoldingList({ overview, ...list }: HoldingListProps) {
  const { t } = useTranslation();
  const items = useMemo(() => (overview ? itemsOf(overview, t) : []), [overview, t]);
  return (
    <PageList
      {...list}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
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
