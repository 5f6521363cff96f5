import { writePercent } from '@evcek/core';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount/Amount';
import { LoadFailure } from '../../components/Loaded/Loaded';
import { RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { useFigureId } from '../../hooks/useFigureId';
import { useNavigate } from '../../hooks/useNavigate';
import { PriceNotices } from './PriceNotices';

export function NetWorthCard() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const figureId = useFigureId('net-worth');
  const live = usePortfolio();
  const worth = live.data;
  if (live.error) return <LoadFailure {...live} />;

  const isEmpty = worth?.classes.length === 0;
  const detail = worth?.propertyMinor
    ? `${t('assetClasses.property')} ${writePercent(worth.propertyMinor, worth.totalMinor, { places: 0 })}`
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
      {worth && <PriceNotices overview={worth} />}
    </>
  );
}
