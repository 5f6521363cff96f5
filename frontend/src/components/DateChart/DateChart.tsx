import { type Day, daysBetween, type Minor } from '@evcek/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../i18n/joinDetails';
import { space } from '../../styles/tokens';
import { Amount } from '../Amount/Amount';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Detail } from '../ui/Text';
import { Plot, PLOT_HEIGHT, PLOT_MARGIN, type Spot } from './Plot';
import { axisTicks, nearestIndex, placesBetween, placesByDate } from './scale';

/** Over a longer stretch the ends are named by month. */
const DAYS_NAMED_SINGLY = 200;
const AXIS_PLACES = 3;
/** Under the 8 points after which Android's scroll view claims a touch. */
const DRAG_STARTS_AT = 6;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export interface DatedPoint extends Pick<Spot, 'dot' | 'dashed'> {
  date: Day;
  valueMinor: Minor;
  /** Where it is drawn, if not at its value. */
  levelMinor?: Minor;
  note?: string;
}

interface DateChartProps {
  label: string;
  /** Oldest first. */
  points: readonly DatedPoint[];
}

function layOut(points: readonly DatedPoint[], width: number) {
  const levels = points.map(point => Number(point.levelMinor ?? point.valueMinor));
  const ticks = axisTicks(levels);
  const heights = placesBetween(levels, ticks);
  const spots = placesByDate(points.map(({ date }) => date)).map((place, index): Spot => ({
    ...points[index],
    x: PLOT_MARGIN + place * (width - 2 * PLOT_MARGIN),
    height: heights[index] ?? 0,
  }));
  return { ticks, spots };
}

/**
 * Amounts over time, spaced by date. Touching or dragging reads a point out above the line, where
 * no finger covers it. The chart library's own pointer is not used: it takes points as evenly spaced.
 */
export function DateChart({ label, points }: DateChartProps) {
  const money = useMoney();
  const dates = useDates();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState<{ index: number; date?: Day }>();
  const { ticks, spots } = useMemo(() => layOut(points, width), [points, width]);

  const last = points.length - 1;
  const index = chosen?.date && points[chosen.index]?.date === chosen.date ? chosen.index : last;
  const [start, end, point] = [points[0], points[last], points[index]];
  if (!start || !end || !point) return null;

  const choose = (next: number) => setChosen({ index: next, date: points[next]?.date });
  const follow = (touch: { x: number }) =>
    choose(
      nearestIndex(
        spots.map(({ x }) => x),
        touch.x
      )
    );
  // A native gesture keeps a sideways drag when the finger strays. An upright one scrolls the page.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_STARTS_AT, DRAG_STARTS_AT])
    .onBegin(follow)
    .onUpdate(follow);
  const nameOf =
    daysBetween(start.date, end.date) > DAYS_NAMED_SINGLY ? dates.shortMonth : dates.short;

  return (
    <Card role="group" aria-label={label}>
      <Row spread>
        <Detail>{dates.long(point.date)}</Detail>
        <Amount look="figure" minor={point.valueMinor} />
      </Row>
      <View style={styles.body}>
        <View aria-hidden style={[styles.frame, styles.axis]}>
          {ticks.map(tick => (
            <Detail key={tick} look="tab" maxFontSizeMultiplier={1.3}>
              {money.compact(tick, AXIS_PLACES)}
            </Detail>
          ))}
        </View>
        <Stack grow>
          <GestureDetector gesture={drag} touchAction="pan-y">
            <View
              accessible
              role="slider"
              aria-label={label}
              aria-valuemin={0}
              aria-valuemax={last}
              aria-valuenow={index}
              aria-valuetext={joinDetails(
                dates.long(point.date),
                money.lira(point.valueMinor),
                point.note
              )}
              accessibilityActions={STEPS}
              onAccessibilityAction={({ nativeEvent }) =>
                choose(nativeEvent.actionName === 'increment' ? index + 1 : Math.max(0, index - 1))
              }
              onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
              <View aria-hidden style={[styles.frame, styles.drawing]}>
                {width > 0 && (
                  <Plot spots={spots} width={width} rules={ticks.length} chosen={index} />
                )}
              </View>
            </View>
          </GestureDetector>
          <Row spread aria-hidden style={start.date === end.date && styles.centred}>
            <Detail look="tab">{nameOf(start.date)}</Detail>
            {start.date !== end.date && <Detail look="tab">{nameOf(end.date)}</Detail>}
          </Row>
        </Stack>
      </View>
      {point.note ? <Detail colour="text">{point.note}</Detail> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: space.s },
  frame: { height: PLOT_HEIGHT + 2 * PLOT_MARGIN },
  axis: { flexDirection: 'column-reverse', justifyContent: 'space-between', paddingVertical: 2 },
  drawing: { pointerEvents: 'none', overflow: 'hidden' },
  centred: { justifyContent: 'center' },
});
