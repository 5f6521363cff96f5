import { type Position, positionValue, type RateTable, unitPrice } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { RowsCard } from '../../components/ui/Card';
import { FitText } from '../../components/ui/FitText';
import { ListRow } from '../../components/ui/ListRow';
import { useHoldingWords } from '../../hooks/portfolio/useHoldingWords';
import { colourOfChange } from './Change';

/** What the holding in the form is worth and has gained, where its price is already known. */
export function PositionPreview({ position, rates }: { position: Position; rates: RateTable }) {
  const { t } = useTranslation();
  const words = useHoldingWords();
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
          value={
            <FitText look="strong" colour={colourOfChange(gain.minor)}>
              {gain.amount}
            </FitText>
          }
        />
      )}
    </RowsCard>
  );
}
