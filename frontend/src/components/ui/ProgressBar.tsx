import { View } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

interface ProgressBarProps {
  /** Left out where the words beside the bar already say it all. */
  label?: string;
  part: number;
  whole: number;
  /** A value from the palette. */
  fill: string;
}

export function ProgressBar({ label, part, whole, fill }: ProgressBarProps) {
  const styles = useStyles();
  const percent = whole > 0 && part > 0 ? Math.min(100, (part * 100) / whole) : 0;
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fill }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    height: space.s,
    borderRadius: radius.round,
    backgroundColor: palette.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
