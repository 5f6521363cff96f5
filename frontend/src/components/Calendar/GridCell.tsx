import { themedStyles } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Tap, type TapProps } from '../ui/Tap';
import { Text } from '../ui/Text';

interface GridCellProps extends Pick<TapProps, 'label' | 'onPress' | 'disabled'> {
  text: string;
  columns: number;
  selected: boolean;
  /** Today, or this month. */
  current?: boolean;
}

export function GridCell({ text, columns, selected, current, ...tap }: GridCellProps) {
  const styles = useStyles();
  return (
    <Tap
      {...tap}
      role="radio"
      aria-checked={selected}
      style={[
        styles.cell,
        { width: columnWidth(columns) },
        current && styles.current,
        selected && styles.selected,
      ]}
    >
      <Text
        look={selected || current ? 'strong' : 'body'}
        colour={selected ? 'onAccent' : 'text'}
        align="center"
      >
        {text}
      </Text>
    </Tap>
  );
}

/** Rounded down, so that a full row never wraps its last cell. */
export const columnWidth = (columns: number) => `${Math.floor(10_000 / columns) / 100}%` as const;

export const grid = { flexDirection: 'row', flexWrap: 'wrap' } as const;

const useStyles = themedStyles(palette => ({
  cell: { minWidth: 0, borderRadius: radius.m },
  current: { backgroundColor: palette.accentTint },
  selected: { backgroundColor: palette.accent },
}));
