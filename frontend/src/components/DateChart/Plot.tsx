import { memo } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { themedStyles, usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export const PLOT_HEIGHT = 150;
/** Room on every side for a dot at the edge. */
export const PLOT_MARGIN = 10;
/** What the chart library itself leaves above its highest value. */
const LIBRARY_MARGIN = 7;
const DOT = 10;
const RING = 18;

export interface Spot {
  x: number;
  /** From 0 at the bottom rule to 1 at the top one. */
  height: number;
  dot?: 'solid' | 'hollow';
  /** Dashes the line that leads here. */
  dashed?: boolean;
}

function Dot({ dot, chosen }: Pick<Spot, 'dot'> & { chosen: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, chosen && styles.chosen]}>
      <View style={[styles.dot, dot && styles[dot]]} />
    </View>
  );
}

interface PlotProps {
  spots: readonly Spot[];
  chosen: number;
  width: number;
  rules: number;
}

/** No area fill: together with dashed segments, the library writes a broken path for it. */
export const Plot = memo(function Plot({ spots, chosen, width, rules }: PlotProps) {
  const styles = useStyles();
  const palette = usePalette();
  const dashes = { color: palette.border, thickness: 1.5, strokeDashArray: [3, 4] };
  return (
    <View style={styles.plot}>
      <View style={styles.rules}>
        {Array.from({ length: rules }, (_, index) => (
          <View key={index} style={styles.rule} />
        ))}
      </View>
      <View style={[styles.cursor, { left: spots[chosen]?.x }]} />
      <LineChart
        data={spots.map(({ x, height, dot }, index) => ({
          value: PLOT_MARGIN + height * PLOT_HEIGHT,
          spacing: (spots[index + 1]?.x ?? width) - x,
          hideDataPoint: !dot && index !== chosen,
          customDataPoint: () => <Dot dot={dot} chosen={index === chosen} />,
        }))}
        lineSegments={spots.flatMap(({ dashed }, index) =>
          dashed && index > 0 ? { ...dashes, startIndex: index - 1, endIndex: index } : []
        )}
        width={width}
        height={PLOT_MARGIN + PLOT_HEIGHT}
        maxValue={PLOT_MARGIN + PLOT_HEIGHT}
        initialSpacing={spots[0]?.x}
        endSpacing={0}
        color={palette.accent}
        thickness={2.5}
        dataPointsWidth={RING}
        dataPointsHeight={RING}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideYAxisText
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  plot: { paddingTop: PLOT_MARGIN - LIBRARY_MARGIN },
  rules: {
    position: 'absolute',
    top: PLOT_MARGIN,
    width: '100%',
    height: PLOT_HEIGHT,
    justifyContent: 'space-between',
  },
  rule: { height: 1, backgroundColor: palette.divider },
  cursor: {
    position: 'absolute',
    top: PLOT_MARGIN,
    width: 1,
    height: PLOT_HEIGHT,
    marginLeft: -0.5,
    backgroundColor: palette.border,
  },
  ring: {
    width: RING,
    height: RING,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.surface },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, backgroundColor: palette.accent },
  solid: { backgroundColor: palette.amber },
  hollow: { backgroundColor: palette.surface, borderWidth: 2, borderColor: palette.amber },
}));
