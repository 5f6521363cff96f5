import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Loaded } from '../../components/Loaded/Loaded';
import { PremiumBanner } from '../../components/PremiumBanner/PremiumBanner';
import { PrivacyButton } from '../../components/PrivacyButton/PrivacyButton';
import { Screen } from '../../components/Screen/Screen';
import { Downloaded } from '../../components/SyncStrip/Downloaded';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row, Stack } from '../../components/ui/Layout';
import { usePortfolio, useRateRefresh, useRatesTime } from '../../hooks/portfolio/usePortfolio';
import { useNavigate } from '../../hooks/useNavigate';
import { space } from '../../styles/tokens';
import { HoldingList } from './HoldingList';
import { WorthHero } from './WorthHero';

export function PortfolioScreen() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const live = usePortfolio();
  const { refresh, busy } = useRateRefresh();
  const add = { kind: 'outline', icon: 'add', style: styles.add } as const;

  return (
    <Screen
      ownScroll
      title={t('tabs.Portfolio')}
      subtitle={useRatesTime()}
      actions={
        <>
          <IconButton
            icon="refresh"
            label={t('portfolio.refresh')}
            disabled={busy}
            onPress={refresh}
          />
          <PrivacyButton />
        </>
      }
    >
      <Downloaded>
        <HoldingList
          overview={live.data}
          refreshing={busy}
          onRefresh={refresh}
          ListHeaderComponent={
            <Stack gap="m">
              <WorthHero overview={live.data} onPress={() => navigate('NetWorth')} />
              <Row wrap>
                <Button {...add} label={t('holding.add')} onPress={() => navigate('HoldingForm')} />
                <Button
                  {...add}
                  label={t('property.add')}
                  onPress={() => navigate('PropertyForm')}
                />
              </Row>
              <PremiumBanner />
            </Stack>
          }
          ListEmptyComponent={
            <Stack style={styles.below}>
              <Loaded live={live}>
                {() => <EmptyState icon="pie-chart" text={t('portfolio.empty')} />}
              </Loaded>
            </Stack>
          }
        />
      </Downloaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 }, below: { paddingTop: space.m } });
