import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/session/useAccount';
import { useNavigate } from '../../hooks/useNavigate';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** The free plan's one advertisement, which is our own. No ad network sees the user. */
export function PremiumBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  if (useAccount().isPremium) return null;
  return (
    <Tap label={null} onPress={() => navigate('Paywall')} style={styles.banner}>
      <Text look="tiny" colour="warning">
        {t('premium.ad')}
      </Text>
      <Stack grow>
        <Text look="detail">{t('premium.adText')}</Text>
      </Stack>
      <Icon name="chevron-forward" colour="warning" size={16} />
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.warningTint,
  },
}));
