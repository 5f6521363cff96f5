import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { textScale } from '../../styles/textScale';
import { space } from '../../styles/tokens';
import type { Action } from './Button';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** Below this width, counted at normal text size, a fourth column would split "Abonelikler". */
const FOUR_COLUMN_WIDTH = 356;

export function IconGrid({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Card role="group" aria-label={label} style={styles.grid}>
      {children}
    </Card>
  );
}

/** With `selected` it is one of a set of choices, and without it a button. */
export function IconTile({
  label,
  icon,
  onPress,
  selected,
}: Required<Action> & { selected?: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / (fontScale * textScale) >= FOUR_COLUMN_WIDTH;
  return (
    <Tap
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, { width: roomy ? '25%' : '33.3%' }]}
    >
      <IconCircle name={icon} filled={selected} />
      <Text
        look={selected ? 'label' : 'detail'}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: space.s - 2,
  },
  name: { maxWidth: '100%' },
});
