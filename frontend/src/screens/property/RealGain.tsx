import { type Property, realGainOf } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Detail, Text } from '../../components/ui/Text';
import { usePriceIndex } from '../../hooks/property/useProperties';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useMoney } from '../../hooks/useMoney';
import { Change, colourOfChange } from '../portfolio/Change';

/** The gain after inflation and how it was reached, or why there is none. */
export function RealGain({ property }: { property: Property }) {
  const { t } = useTranslation();
  const dates = useDates();
  const money = useMoney();
  const testID = useFigureId('real-gain');
  const index = usePriceIndex().data;
  if (!index) return null;
  const gain = realGainOf(property, index);
  const last = dates.month(index.last);

  if (gain.lacks) {
    return (
      <Card accessible>
        <Text look="strong">{t('property.inflation')}</Text>
        <Detail>{t(`inflation.lacks.${gain.lacks}`, { last })}</Detail>
      </Card>
    );
  }
  const { from, to, valuedIn, costMinor, gainMinor } = gain;
  return (
    <Card accessible>
      <Row spread>
        <Text look="strong">{t('inflation.title')}</Text>
        <Row wrap>
          <Amount signed minor={gainMinor} colour={colourOfChange(gainMinor)} testID={testID} />
          <Change from={costMinor} to={costMinor + gainMinor} />
        </Row>
      </Row>
      <Detail>
        {t('inflation.carried', {
          from: dates.month(from),
          to: dates.month(to),
          amount: money.lira(costMinor),
        })}
      </Detail>
      {to < valuedIn && <Detail colour="warning">{t('inflation.endsEarly', { last })}</Detail>}
    </Card>
  );
}
