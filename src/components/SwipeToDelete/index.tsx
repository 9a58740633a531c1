import {use, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, radii, spacing} from 'theme';
import {TouchedRowContext} from './SwipeArea';

const TRAVEL = 94;

interface Props {
  onDelete(): void;
  /** A browser reports the end of a drag as a click too, which `wasDragged` tells apart. */
  children(wasDragged: () => boolean): ReactNode;
}

/** A row within a `SwipeArea`. It never stays open, so a list can recycle it. */
export function SwipeToDelete({onDelete, children}: Props) {
  const onTouch = use(TouchedRowContext);
  const [distance, setDistance] = useState(0);
  const isDragged = useRef(false);
  const nameRow = () => {
    isDragged.current = false;
    onTouch({
      onMove(moved) {
        isDragged.current = true;
        setDistance(Math.min(TRAVEL, Math.max(0, moved)));
      },
      onRelease(moved) {
        setDistance(0);
        if (moved > TRAVEL / 2) {
          onDelete();
        }
      },
    });
    return false;
  };
  const wasDragged = () => {
    const was = isDragged.current;
    isDragged.current = false;
    return was;
  };
  return (
    <View
      collapsable={false}
      onStartShouldSetResponderCapture={nameRow}
      style={distance > 0 && {transform: [{translateX: -distance}]}}>
      {children(wasDragged)}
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
