import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChipProps extends Action {
  selected?: boolean;
  /** A `radio` is one of a set. A `button` acts, and a `menu` opens a sheet of options. */
  kind?: 'radio' | 'button' | 'menu';
  /** Where the visible words alone do not say what the chip is for. */
  spokenLabel?: string;
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  onPress,
  selected = false,
  kind = 'radio',
}: ChipProps) {
  const styles = useStyles();
  const colour = selected ? 'onAccent' : 'text';
  return (
    <Tap
      label={spokenLabel}
      {...(kind === 'radio' && { role: 'radio', 'aria-checked': selected })}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} colour={colour} size={18} />}
      <Text
        look={selected ? 'label' : 'detail'}
        colour={colour}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {kind === 'menu' && <Icon name="chevron-down" colour={colour} size={14} />}
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.m - 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  label: { flexShrink: 1 },
}));
