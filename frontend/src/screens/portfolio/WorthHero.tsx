import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard/HeroCard';
import { Text } from '../../components/ui/Text';
import { useFigureId } from '../../hooks/useFigureId';
import type { Overview } from '../../services/portfolio/portfolioService';
import { PriceNotices } from './PriceNotices';

export function WorthHero({ overview, onPress }: { overview?: Overview; onPress?: () => void }) {
  const { t } = useTranslation();
  const testID = useFigureId('net-worth');
  return (
    <>
      <HeroCard
        main={{ label: t('netWorth.title'), minor: overview?.totalMinor, testID, onPress }}
        note={<Text colour="onHero">{t('netWorth.note')}</Text>}
        onNotePress={onPress}
        halves={[
          { label: t('assetClasses.property'), minor: overview?.propertyMinor },
          { label: t('netWorth.withoutProperty'), minor: overview?.withoutPropertyMinor },
        ]}
      />
      {overview && <PriceNotices overview={overview} />}
    </>
  );
}
