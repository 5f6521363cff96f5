import { currentShare, type Property, propertyFigures } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { extentOf, useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { RealGain } from '../property/RealGain';
import { colourOfChange } from './Change';

export function PropertyHero({ property }: { property: Property }) {
  const { t } = useTranslation();
  const money = useMoney();
  const words = useHoldingWords();
  const { purchaseMinor, valuations, sale } = property;
  const { wholeMinor, shareMinor, basisMinor, gainMinor } = propertyFigures(property);
  const extent = extentOf(currentShare(property));
  const hasGain = purchaseMinor !== null || sale !== null || valuations.length > 1;
  const basis = {
    label: t(`property.${extent}.${purchaseMinor ? 'cost' : 'firstValue'}`),
    minor: basisMinor,
  };
  const gain = {
    label: words.gain('property', gainMinor, basisMinor),
    minor: gainMinor,
    colour: colourOfChange(gainMinor),
    signed: true,
  } as const;

  return (
    <>
      <HeroCard
        main={{ label: t(`property.${extent}.${sale ? 'proceeds' : 'worth'}`), minor: shareMinor }}
        note={
          extent === 'part' && (
            <Text colour="onHero">
              {t('property.wholeValue', { amount: money.lira(wholeMinor) })}
            </Text>
          )
        }
        halves={hasGain ? [basis, gain] : undefined}
      />
      {hasGain && <RealGain property={property} />}
    </>
  );
}

/** What the history does not already show. */
export function PropertyFacts({ property }: { property: Property }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { purchaseMinor, purchaseDate, note } = property;
  const { perSquareMetreMinor } = propertyFigures(property);
  const rows = [
    perSquareMetreMinor !== null && {
      title: t('property.perSquareMetre'),
      value: <Amount minor={perSquareMetreMinor} />,
    },
    purchaseMinor !== null &&
      !purchaseDate && {
        title: t(`property.${extentOf(currentShare(property))}.purchasePrice`),
        value: <Amount minor={purchaseMinor} />,
      },
    purchaseDate !== null &&
      !purchaseMinor && {
        title: t('property.purchaseDate'),
        value: <Text>{dates.long(purchaseDate)}</Text>,
      },
    note !== '' && { title: t('property.note'), detail: note },
  ].filter(row => row !== false);
  if (rows.length === 0) return null;
  return (
    <Section title={t('property.details')}>
      <RowsCard>
        {rows.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowsCard>
    </Section>
  );
}
