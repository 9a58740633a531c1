import {createContext, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {layout} from 'theme/layout';

// Sideways, this starts a swipe; up or down, it leaves the touch to the list.
const SLOP = 10;

export interface SwipedRow {
  onMove(distance: number): void;
  onRelease(distance: number): void;
}

/** A row names itself here as a finger lands on it. */
export const TouchedRowContext = createContext<(row: SwipedRow | null) => void>(
  () => {},
);

function createSwipe() {
  // An object, because the worklets plugin gives these callbacks a copy of a variable.
  const touched: {row: SwipedRow | null} = {row: null};
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(-SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({translationX}) => touched.row?.onMove(-translationX))
    .onEnd(({translationX}, isFinished) =>
      touched.row?.onRelease(isFinished ? -translationX : 0),
    );
  const onTouch = (row: SwipedRow | null) => {
    // A second finger ends the swipe, and must not leave its row open.
    touched.row?.onRelease(0);
    touched.row = row;
  };
  return {gesture, onTouch};
}

/** One gesture for a whole list: a Swipeable for each row doubled the cost of drawing it. */
export function SwipeArea({children}: {children: ReactNode}) {
  const [{gesture, onTouch}] = useState(createSwipe);
  const forgetRow = () => {
    onTouch(null);
    return false;
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={layout.fill} onStartShouldSetResponderCapture={forgetRow}>
        <TouchedRowContext value={onTouch}>{children}</TouchedRowContext>
      </View>
    </GestureDetector>
  );
}
