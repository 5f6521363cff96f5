import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FitText } from '../components/ui/FitText';
import { Icon } from '../components/ui/Icon';
import { Tap } from '../components/ui/Tap';
import { themedStyles } from '../styles/theme';
import { radius, size, space } from '../styles/tokens';
import type { TabName } from './routes';

const ICONS = {
  Home: 'home',
  Transactions: 'receipt',
  Portfolio: 'pie-chart',
  More: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function tab(name: TabName) {
    const selected = state.routes[state.index]?.name === name;
    const colour = selected ? 'accent' : 'muted';
    return (
      <Tap
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={selected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} colour={colour} size={24} />
        <FitText look={selected ? 'tiny' : 'tab'} colour={colour}>
          {t(`tabs.${name}`)}
        </FitText>
      </Tap>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tab('Home')}
        {tab('Transactions')}
        <View style={styles.tab} />
        {tab('Portfolio')}
        {tab('More')}
      </View>
      <Tap
        label={t('ledger.add')}
        onPress={() => navigation.navigate('TransactionForm')}
        style={styles.plus}
      >
        <Icon name="add" colour="onGold" size={32} />
      </Tap>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderColor: palette.band },
  tabs: { flexDirection: 'row', minHeight: size.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  plus: {
    position: 'absolute',
    top: -space.m,
    alignSelf: 'center',
    alignItems: 'center',
    width: size.plus,
    height: size.plus,
    borderRadius: radius.round,
    backgroundColor: palette.gold,
    boxShadow: `0 4px 10px ${palette.shadow}`,
  },
}));
