import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { usePortfolio, useRatesTime } from '../../hooks/portfolio/usePortfolio';
import { useFirstChartDay } from '../../hooks/portfolio/useWorthHistory';
import { useNavigate } from '../../hooks/useNavigate';
import { ClassSplit } from './ClassSplit';
import { WorthHero } from './WorthHero';
import { WorthHistory } from './WorthHistory';

export function NetWorthScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = usePortfolio();
  const firstDay = useFirstChartDay();
  return (
    <Screen title={t('netWorth.title')} subtitle={useRatesTime()} actions={<PrivacyButton />}>
      <WorthHero overview={live.data} />
      <Loaded live={live}>
        {overview =>
          overview.classes.length + overview.sold.length === 0 && firstDay === null ? (
            <EmptyState
              icon="trending-up"
              text={t('portfolio.empty')}
              action={{
                label: t('holding.add'),
                icon: 'add',
                onPress: () => navigate('HoldingForm'),
              }}
            />
          ) : (
            <>
              <WorthHistory hasProperty={overview.everHadProperty} />
              <ClassSplit worth={overview} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
