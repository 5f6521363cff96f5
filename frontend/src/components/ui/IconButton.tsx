import { themedStyles } from '../../styles/theme';
import { radius, size } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends TapProps {
  label: string;
  icon: IconName;
  kind?: 'round' | 'ringed' | 'gold' | 'bare';
}

export function IconButton({ icon, kind = 'round', style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tap {...props} style={[styles.button, styles[kind], style]}>
      <Icon name={icon} colour={kind === 'gold' ? 'onGold' : 'accent'} />
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
  },
  round: { backgroundColor: palette.surface },
  ringed: { backgroundColor: palette.surface, borderWidth: 2, borderColor: palette.gold },
  gold: { backgroundColor: palette.gold },
  bare: {},
}));
