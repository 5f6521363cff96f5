import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

interface CardSliceProps extends PropsWithChildren {
  first: boolean;
  last: boolean;
}

/** One row's share of a card. Long lists use it directly, since they draw row by row. */
export function CardSlice({ first, last, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** Rows inside one white card, with a line between them. */
export function RowsCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  slice: { backgroundColor: palette.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, marginHorizontal: space.m, backgroundColor: palette.divider },
}));
