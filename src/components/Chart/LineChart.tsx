import {Fragment, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Line, Path} from 'react-native-svg';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors} from 'theme';
import {layout} from 'theme/layout';
import {Canvas, ChartLabel} from './Canvas';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  valueOf(item: Item): number;
  /** The item's place on the axis, such as its date. */
  labelOf(item: Item): string;
  /** The item in words, for the text alternative and, by default, a tap. */
  describe(item: Item): string;
  readOut?(item: Item): string;
  /** A steadier second line, with a value for each item shown. */
  trend?: {label: string; valuesOf(shown: readonly Item[]): number[]};
  /** The top of the scale; by default a round figure above the highest value. */
  max?: number;
  suffix?: string;
}

const HEIGHT = 132;
const PLOT = {left: 42, right: 8, top: 8, bottom: HEIGHT - 22};
const POINTS_SHOWN = 26;

const shareOf = (index: number, count: number) =>
  count === 1 ? 0.5 : index / (count - 1);

/** The latest points, each a real one. A tap reads one out. */
export function LineChart<Item>(props: Props<Item>) {
  const {
    title,
    items,
    labelOf,
    describe,
    readOut = describe,
    trend,
    suffix = '',
  } = props;
  const [pagesBack, setPagesBack] = useState(0);
  const [tapped, setTapped] = useState<number | null>(null);
  const lastPage = Math.ceil(items.length / POINTS_SHOWN) - 1;
  const page = Math.max(0, Math.min(pagesBack, lastPage));
  // The earliest page is a full one too.
  const start = Math.max(0, items.length - (page + 1) * POINTS_SHOWN);
  const shown = items.slice(start, start + POINTS_SHOWN);
  const values = shown.map(props.valueOf);
  const trendValues = trend?.valuesOf(shown);
  const chosen = Math.min(tapped ?? Infinity, shown.length - 1);
  const top = props.max ?? 2 * Math.ceil(Math.max(1, ...values) / 2);
  const [first, last, read] = [
    shown[0],
    shown[shown.length - 1],
    shown[chosen],
  ];
  if (first === undefined || last === undefined || read === undefined) {
    return null;
  }

  const draw = (width: number) => {
    const right = width - PLOT.right;
    const xOf = (index: number) =>
      PLOT.left + (right - PLOT.left) * shareOf(index, shown.length);
    const yOf = (value: number) =>
      PLOT.bottom - (value / top) * (PLOT.bottom - PLOT.top);
    const pathOf = (line: number[]) =>
      `M${line.map((value, index) => `${xOf(index)} ${yOf(value)}`).join('L')}`;
    const dots = values.map(
      (value, index) =>
        `M${xOf(index) - 2.5} ${yOf(value)}a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0`,
    );
    const ink = trend ? colors.muted : colors.redText;
    return (
      <>
        {[0, top / 2, top].map(value => (
          <Fragment key={value}>
            <Line
              x1={PLOT.left}
              x2={right}
              y1={yOf(value)}
              y2={yOf(value)}
              stroke={colors.hairline}
            />
            <ChartLabel x={PLOT.left - 8} y={yOf(value) + 4} anchor="end">
              {`${value}${suffix}`}
            </ChartLabel>
          </Fragment>
        ))}
        <Path
          d={pathOf(values)}
          stroke={trend ? colors.bar : ink}
          strokeWidth={trend ? 1 : 2}
          fill="none"
        />
        <Path d={dots.join('')} stroke={ink} fill={colors.card} />
        {trendValues && (
          <Path
            d={pathOf(trendValues)}
            stroke={colors.redText}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeLinecap="round"
            fill="none"
          />
        )}
        <Circle
          cx={xOf(chosen)}
          cy={yOf(values[chosen]!)}
          r={4.5}
          fill={colors.text}
        />
        <ChartLabel
          x={xOf(0)}
          y={HEIGHT - 4}
          anchor={shown.length === 1 ? 'middle' : 'start'}>
          {labelOf(first)}
        </ChartLabel>
        {shown.length > 1 && (
          <ChartLabel x={right} y={HEIGHT - 4} anchor="end">
            {labelOf(last)}
          </ChartLabel>
        )}
      </>
    );
  };

  const onTap = (x: number, width: number) => {
    const share = (x - PLOT.left) / (width - PLOT.right - PLOT.left);
    setTapped(Math.max(0, Math.round(share * (shown.length - 1))));
  };
  const pager = (direction: 'earlier' | 'later', to: number) => (
    <Chip
      repeats
      label={t(`common.${direction}`)}
      icon={direction === 'earlier' ? 'chevron-left' : 'chevron-right'}
      face="boardLabel"
      disabled={to < 0 || to > lastPage}
      onPress={() => {
        setPagesBack(to);
        setTapped(null);
      }}
    />
  );

  return (
    <>
      <Canvas
        description={t('common.chart', {
          title,
          values: shown.map(describe).join(', '),
        })}
        height={HEIGHT}
        draw={draw}
        onTap={onTap}
      />
      <View style={layout.spread}>
        <Text face="caption" style={[layout.shrink, styles.readOut]}>
          {readOut(read)}
        </Text>
        {trend && (
          <Text face="caption" color="redText">
            ━ {trend.label}: {trendValues?.[chosen]}
            {suffix}
          </Text>
        )}
      </View>
      {lastPage > 0 && (
        <View style={layout.wrap}>
          {pager('earlier', page + 1)}
          {pager('later', page - 1)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({readOut: {fontWeight: '700'}});
