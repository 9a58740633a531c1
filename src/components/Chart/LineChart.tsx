import {Fragment} from 'react';
import {Circle, Line, Path} from 'react-native-svg';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors} from 'theme';
import {Canvas, ChartLabel} from './Canvas';

export interface Point {
  value: number;
  /** What the value was divided by, so that averages divide totals. */
  weight: number;
}

interface Props<Item> {
  title: string;
  items: readonly Item[];
  unit: 'weeks' | 'months' | 'sessions';
  pointOf(item: Item): Point;
  /** The item's place on the axis, such as its date. */
  labelOf(item: Item): string;
  /** The item in words, for the text alternative. */
  describe(item: Item): string;
  /** The top of the scale; by default a round figure above the highest value. */
  max?: number;
  suffix?: string;
}

const HEIGHT = 132;
const PLOT = {left: 42, right: 8, top: 8, bottom: HEIGHT - 22};
const MOST_DOTS = 30;
const MOST_FAINT_POINTS = 150;
const MOST_SPOKEN = 12;

/** Runs of neighbouring points, each as its weighted mean at its middle. */
function averaged(points: Point[], size: number) {
  const means = [];
  for (let end = points.length; end > 0; end -= size) {
    const run = points.slice(Math.max(0, end - size), end);
    const weight = run.reduce((sum, point) => sum + point.weight, 0);
    const total = run.reduce(
      (sum, point) => sum + point.value * point.weight,
      0,
    );
    means.unshift({index: end - (run.length + 1) / 2, value: total / weight});
  }
  return means;
}

/** One point is a dot. Past thirty, the bold line averages its neighbours. */
export function LineChart<Item>({
  title,
  items,
  unit,
  pointOf,
  labelOf,
  describe,
  max,
  suffix = '',
}: Props<Item>) {
  const points = items.map(pointOf);
  const top =
    max ??
    2 *
      Math.ceil(points.reduce((high, {value}) => Math.max(high, value), 1) / 2);
  const runSize = Math.ceil(points.length / MOST_DOTS);
  const [first, last] = [items[0], items[items.length - 1]];
  const units = t(`common.${unit}`);
  const isSingle = items.length === 1;

  const draw = (width: number) => {
    const right = width - PLOT.right;
    const xOf = (index: number) =>
      PLOT.left +
      (right - PLOT.left) * (isSingle ? 0.5 : index / (points.length - 1));
    const yOf = (value: number) =>
      PLOT.bottom - (value / top) * (PLOT.bottom - PLOT.top);
    const pathOf = (line: {index: number; value: number}[]) =>
      `M${line.map(({index, value}) => `${xOf(index)} ${yOf(value)}`).join('L')}`;
    const dots = averaged(points, runSize);
    return (
      <>
        {[0, top / 2, top].map(value => (
          <Fragment key={value}>
            <Line
              x1={PLOT.left}
              x2={right}
              y1={yOf(value)}
              y2={yOf(value)}
              stroke={colors.track}
            />
            <ChartLabel x={PLOT.left - 8} y={yOf(value) + 4} anchor="end">
              {`${value}${suffix}`}
            </ChartLabel>
          </Fragment>
        ))}
        {runSize > 1 && points.length <= MOST_FAINT_POINTS && (
          <Path
            d={pathOf(averaged(points, 1))}
            stroke={colors.redLine}
            fill="none"
          />
        )}
        <Path
          d={pathOf(dots)}
          stroke={colors.redText}
          strokeWidth={2}
          fill="none"
        />
        {dots.map(({index, value}) => (
          <Circle
            key={index}
            cx={xOf(index)}
            cy={yOf(value)}
            r={isSingle ? 5 : 3}
            fill={isSingle ? colors.redText : colors.card}
            stroke={colors.redText}
            strokeWidth={1.5}
          />
        ))}
        {first !== undefined && (
          <ChartLabel
            x={xOf(0)}
            y={HEIGHT - 4}
            anchor={isSingle ? 'middle' : 'start'}>
            {labelOf(first)}
          </ChartLabel>
        )}
        {last !== undefined && !isSingle && (
          <ChartLabel x={right} y={HEIGHT - 4} anchor="end">
            {labelOf(last)}
          </ChartLabel>
        )}
      </>
    );
  };

  const description = t(
    items.length > MOST_SPOKEN ? 'common.chartLatest' : 'common.chart',
    {
      title,
      units,
      total: items.length,
      values: items.slice(-MOST_SPOKEN).map(describe).join(', '),
    },
  );
  return (
    <>
      <Canvas description={description} height={HEIGHT} draw={draw} />
      {runSize > 1 && (
        <Text face="caption" color="muted">
          {t('common.chartAveraged', {
            size: runSize,
            units,
            total: items.length,
          })}
        </Text>
      )}
    </>
  );
}
