import {Fragment} from 'react';
import {Path} from 'react-native-svg';
import {colors} from 'theme';
import {Canvas, ChartLabel} from './Canvas';

export interface Bar {
  label: string;
  value: number;
  isGold?: boolean;
  /** Shown above the bar instead of its value. */
  caption?: string;
}

const HEIGHT = 132;
const TOP = 16;
const BASE = HEIGHT - 18;
const WIDEST_SLOT = 56;
const CHARACTER_WIDTH = 6.5;

function barPath(x: number, width: number, top: number) {
  const radius = Math.min(5, width / 3, BASE - top);
  return `M${x} ${BASE}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${BASE}Z`;
}

const widestOf = (texts: string[]) =>
  Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH + 3;

interface Props {
  bars: readonly Bar[];
  description: string;
}

/** Labels thin out as bars narrow, so a dozen bars and a thousand both fit. */
export function BarChart({bars, description}: Props) {
  const highest = Math.max(1, ...bars.map(bar => bar.value));
  const topOf = ({value}: Bar) =>
    BASE - Math.max(2, (value / highest) * (BASE - TOP));
  const captions = bars.map(bar => bar.caption ?? `${bar.value || ''}`);

  const draw = (width: number) => {
    const slot = Math.min(width / bars.length, WIDEST_SLOT);
    const left = (width - slot * bars.length) / 2;
    const gap = Math.min(4, slot / 5);
    const labelWidth = widestOf(bars.map(bar => bar.label));
    const labelEvery = Math.ceil(labelWidth / slot);
    const labelStep = labelEvery > 1 ? labelEvery * 2 : 1;
    const hasCaptions = widestOf(captions) <= slot + gap;
    const pathOf = (isGold: boolean) =>
      bars
        .map((bar, index) =>
          Boolean(bar.isGold) === isGold
            ? barPath(left + index * slot + gap / 2, slot - gap, topOf(bar))
            : '',
        )
        .join('');
    return (
      <>
        <Path d={pathOf(false)} fill={colors.red} />
        <Path d={pathOf(true)} fill={colors.gold} />
        {!hasCaptions && (
          <ChartLabel x={0} y={TOP - 5} anchor="start">
            {highest}
          </ChartLabel>
        )}
        {bars.map((bar, index) => {
          const x = left + (index + 0.5) * slot;
          const hasLabel =
            index % labelStep === 0 &&
            (labelStep === 1 || x + labelWidth / 2 <= width);
          return (
            <Fragment key={index}>
              {hasCaptions && (
                <ChartLabel
                  x={x}
                  y={topOf(bar) - 4}
                  color={bar.isGold ? 'gold' : 'text'}>
                  {captions[index] ?? ''}
                </ChartLabel>
              )}
              {hasLabel && (
                <ChartLabel x={x} y={HEIGHT - 3}>
                  {bar.label}
                </ChartLabel>
              )}
            </Fragment>
          );
        })}
      </>
    );
  };
  return <Canvas description={description} height={HEIGHT} draw={draw} />;
}
