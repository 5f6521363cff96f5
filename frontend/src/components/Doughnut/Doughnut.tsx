import type { Minor } from '@evcek/core';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { sliceColours } from '../../styles/palette';
import { usePalette, useScheme } from '../../styles/theme';
import { Amount } from '../Amount/Amount';
import { Detail } from '../ui/Text';

const RADIUS = 104;
const HOLE = 76;

/** The colour of the slice at a place, largest first. The small ones at the end share one. */
export function useSliceColour() {
  const colours = sliceColours[useScheme()];
  const rest = usePalette().border;
  return (place: number) => colours[place] ?? rest;
}

interface DoughnutProps {
  /** Largest first. */
  values: readonly number[];
  label: string;
  totalMinor: Minor;
}

/** Parts of a total. The rows under it say the same in words. */
export function Doughnut({ values, label, totalMinor }: DoughnutProps) {
  const { surface } = usePalette();
  const colourAt = useSliceColour();
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.drawing}>
        <PieChart
          donut
          data={values.map((value, place) => ({ value, color: colourAt(place) }))}
          radius={RADIUS}
          innerRadius={HOLE}
          innerCircleColor={surface}
          strokeColor={surface}
          strokeWidth={2}
        />
      </View>
      <View accessible style={styles.hole}>
        <Detail align="center">{label}</Detail>
        <Amount look="figure" minor={totalMinor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
  hole: { position: 'absolute', width: HOLE * 1.7, alignItems: 'center' },
});
