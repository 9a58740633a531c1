import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {colors, type Color} from 'theme';

interface Props {
  /** Says in words what the chart shows. */
  description: string;
  height: number;
  draw(width: number): ReactNode;
  onTap(x: number, width: number): void;
}

export function Canvas({description, height, draw, onTap}: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({nativeEvent}) =>
        onTap(nativeEvent.locationX, width)
      }
      style={[styles.wholeChart, {height}]}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {draw(width)}
        </Svg>
      )}
    </View>
  );
}

// A tap's place is measured from the chart, not from a shape in it.
const styles = StyleSheet.create({wholeChart: {pointerEvents: 'box-only'}});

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
