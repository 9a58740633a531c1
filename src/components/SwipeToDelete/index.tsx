import {use, useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {createTapTimer} from 'components/Touchable/doubleTap';
import {t} from 'i18n';
import {colors, radii, spacing} from 'theme';
import {TouchedRowContext} from './SwipeArea';

const TRAVEL = 94;
const LEFT_AFTER_A_FRAME = 0.8;

interface Props {
  onDelete(): void;
  /** A browser reports the end of a drag as a click too, which `wasDragged` tells apart. */
  children(wasDragged: () => boolean): ReactNode;
}

/** A row within a `SwipeArea`. It never stays open, so a list can recycle it. */
export function SwipeToDelete({onDelete, children}: Props) {
  const onTouch = use(TouchedRowContext);
  const [distance, setDistance] = useState(0);
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (!isHeld && distance > 0) {
      const glide = () =>
        setDistance(Math.floor(distance * LEFT_AFTER_A_FRAME));
      const frame = requestAnimationFrame(glide);
      return () => cancelAnimationFrame(frame);
    }
  }, [isHeld, distance]);
  // Timed, since no click may follow, and a screen reader's next one comes with no touch.
  const [lastDrag] = useState(createTapTimer);
  const nameRow = () => {
    let isDragged = false;
    lastDrag.reset();
    onTouch({
      onMove(moved) {
        isDragged = true;
        setHeld(true);
        setDistance(Math.min(TRAVEL, Math.max(0, moved)));
      },
      onRelease(moved) {
        if (isDragged) {
          isDragged = false;
          lastDrag.mark();
        }
        setHeld(false);
        if (moved > TRAVEL / 2) {
          onDelete();
        }
      },
    });
    return false;
  };
  return (
    <View
      collapsable={false}
      onStartShouldSetResponderCapture={nameRow}
      style={distance > 0 && {transform: [{translateX: -distance}]}}>
      {children(lastDrag.isTooSoon)}
      {distance > 0 && (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" />
          <Text face="badge">{t('common.delete')}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -TRAVEL,
    width: TRAVEL - 6,
    gap: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.red,
  },
});
