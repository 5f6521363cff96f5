import { type Position, positionValue, unitPrice } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { colourOfChange } from './Change';

/** What the holding in the form is worth and has gained, where its price is already known. */
export function PositionPreview({ position }: { position: Position }) {
  const { t } = useTranslation();
  const words = useHoldingWords();
  const rates = usePortfolio().data?.rates.latest ?? {};
  const valueMinor = positionValue(position, rates);
  const price = unitPrice(position, rates);
  if (valueMinor === null || price === null) return null;
  const gain = words.positionGain(position, rates);
  return (
    <RowsCard>
      <ListRow
        title={t('holding.value')}
        detail={`${t('holding.unitPrice')}: ${words.price(price)}`}
        value={<Amount look="figure" minor={valueMinor} />}
      />
      {gain && (
        <ListRow
          title={gain.label}
          value={<Amount signed minor={gain.minor} colour={colourOfChange(gain.minor)} />}
        />
      )}
    </RowsCard>
  );
}
