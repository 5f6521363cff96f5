import { Button as KittenButton } from '@ui-kitten/components';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { noteTap } from '../../stores/tapGuard';
import { themedStyles, usePalette } from '../../styles/theme';
import { radius, size, space } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

const FACES = {
  gold: { colour: 'onGold', look: 'heading' },
  outline: { colour: 'accent', look: 'strong' },
  plain: { colour: 'accent', look: 'strong' },
  quiet: { colour: 'accent', look: 'detail' },
  danger: { colour: 'expense', look: 'strong' },
} as const;

export interface ButtonProps extends Action {
  /** A screen has one `gold` button: its main action. */
  kind?: keyof typeof FACES;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Face({ label, icon, kind = 'gold', busy }: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { colour, look } = FACES[kind];
  return (
    <Row gap="xs" style={styles.shrink}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} size={20} />
      )}
      <Text look={look} colour={colour} align="center" style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'gold', busy, disabled, style } = props;
  const styles = useStyles();
  return (
    <KittenButton
      accessibilityRole="button"
      aria-label={label}
      aria-busy={busy}
      activeOpacity={0.6}
      disabled={disabled}
      onPress={event => {
        noteTap(event);
        if (!busy) onPress();
      }}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
    >
      <Face {...props} />
    </KittenButton>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: size.touch,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderColor: 'transparent',
  },
  gold: { minHeight: size.control, backgroundColor: palette.gold },
  outline: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radius.sheet,
  },
  plain: { backgroundColor: 'transparent' },
  quiet: { backgroundColor: 'transparent', paddingHorizontal: space.xs },
  danger: { backgroundColor: palette.expenseTint },
  disabled: { opacity: 0.5 },
  shrink: { flexShrink: 1 },
}));
