import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Stack({ gap, grow, style, ...props }: StackProps) {
  return <View {...props} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges, and wraps them where they do not fit. */
  spread?: boolean;
}

export function Row({ gap = 's', wrap, spread, style, ...props }: RowProps) {
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
