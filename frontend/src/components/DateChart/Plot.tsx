import { memo } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { themedStyles, usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';

export const PLOT_HEIGHT = 150;
/** The chart library leaves this much above its top rule. The sides get the same, for the dots. */
export const PLOT_MARGIN = 10;
const DOT = 10;
const DASHES = [3, 4];

export interface Spot {
  x: number;
  /** From 0 at the bottom rule to 1 at the top one. */
  height: number;
  dot?: 'solid' | 'hollow';
  /** Dashes the line that leads here. */
  dashed?: boolean;
}

const centredOn = ({ x, height }: Spot) => ({
  left: x - DOT / 2,
  top: PLOT_MARGIN + (1 - height) * PLOT_HEIGHT - DOT / 2,
});

interface PlotProps {
  spots: readonly Spot[];
  width: number;
  bands: number;
}

/** No area fill: together with dashed segments, the library writes a broken path for it. */
export const Plot = memo(function Plot({ spots, width, bands }: PlotProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <>
      <LineChart
        data={spots.map(({ x, height }, index) => ({
          value: height * PLOT_HEIGHT,
          spacing: (spots[index + 1]?.x ?? width) - x,
        }))}
        lineSegments={spots.flatMap(({ dashed }, index) =>
          dashed && index > 0
            ? {
                startIndex: index - 1,
                endIndex: index,
                color: palette.border,
                thickness: 1.5,
                strokeDashArray: DASHES,
              }
            : []
        )}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={PLOT_HEIGHT}
        noOfSections={bands}
        initialSpacing={spots[0]?.x}
        endSpacing={0}
        color={palette.accent}
        thickness={2.5}
        rulesType="solid"
        rulesColor={palette.divider}
        xAxisColor={palette.divider}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideYAxisText
        hideDataPoints
        disableScroll
      />
      {spots.map(
        (spot, index) =>
          spot.dot && <View key={index} style={[styles.dot, styles[spot.dot], centredOn(spot)]} />
      )}
    </>
  );
});

export function Cursor({ spot }: { spot: Spot }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.line, { left: spot.x }]} />
      <View style={[styles.dot, styles.chosen, spot.dot && styles[spot.dot], centredOn(spot)]} />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: radius.round },
  solid: { backgroundColor: palette.amber },
  hollow: { backgroundColor: palette.surface, borderWidth: 2, borderColor: palette.amber },
  chosen: {
    backgroundColor: palette.accent,
    boxShadow: `0 0 0 2px ${palette.surface}, 0 0 0 4px ${palette.accent}`,
  },
  line: {
    position: 'absolute',
    width: 1,
    height: PLOT_MARGIN + PLOT_HEIGHT,
    marginLeft: -0.5,
    backgroundColor: palette.border,
  },
}));
