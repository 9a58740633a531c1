import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {colors, type Color} from 'theme';

interface Props {
  /** Says in words what the chart shows. */
  description: string;
  height: number;
  draw(width: number): ReactNode;
}

export function Canvas({description, height, draw}: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={{height}}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {draw(width)}
        </Svg>
      )}
    </View>
  );
}

interface LabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: Color;
  children: string | number;
}

export function ChartLabel({
  anchor = 'middle',
  color = 'muted',
  ...rest
}: LabelProps) {
  return (
    <Text fontSize={11} textAnchor={anchor} fill={colors[color]} {...rest} />
  );
}
