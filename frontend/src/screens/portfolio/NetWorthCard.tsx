import { dayAt } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { LoadFailure } from '../../components/Loaded/Loaded';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Detail } from '../../components/ui/Text';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { useDates } from '../../hooks/useDates';
import { useFigureId } from '../../hooks/useFigureId';
import { useMoney } from '../../hooks/useMoney';
import { useNavigate } from '../../hooks/useNavigate';
import { PriceNotices } from './PriceNotices';

export function NetWorthCard() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { percent } = useMoney();
  const dates = useDates();
  const figureId = useFigureId('net-worth');
  const live = usePortfolio();
  const worth = live.data;
  if (live.error) return <LoadFailure {...live} />;

  const pricedAt = worth?.pricedAt ?? null;
  const isEmpty = worth?.classes.length === 0;
  const detail = worth?.propertyMinor
    ? `${t('assetClasses.property')} ${percent(worth.propertyMinor, worth.totalMinor, { places: 0 })}`
    : t(isEmpty ? 'netWorth.start' : 'netWorth.note');
  return (
    <>
      <RowsCard>
        <ListRow
          icon="home"
          title={t('netWorth.title')}
          detail={detail}
          value={<Amount minor={worth?.totalMinor} testID={figureId} />}
          onPress={() =>
            isEmpty ? navigate('Tabs', { screen: 'Portfolio' }) : navigate('NetWorth')
          }
        />
      </RowsCard>
      {pricedAt !== null && dayAt(pricedAt) < dates.today && (
        <Detail align="center">{t('portfolio.ratesFrom', { time: dates.moment(pricedAt) })}</Detail>
      )}
      {worth && <PriceNotices overview={worth} />}
    </>
  );
}
