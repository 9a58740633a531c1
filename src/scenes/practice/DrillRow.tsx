import {useRef} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {handleStyle} from './handleStyle';
import {styles} from './styles';

interface Props {
  title: string;
  subtitle: string;
  onPress(): void;
  onMove(places: number): void;
}

const HOLD_MS = 150;
const LEAST_DRAG = 4;

export function DrillRow({onMove, ...row}: Props) {
  const onDrag = useReorderableDrag();
  // The list drops a row when the finger lifts, so a tap that is already over must not raise one.
  const startY = useRef(0);
  const onHandleMove = ({nativeEvent}: GestureResponderEvent) => {
    if (Math.abs(nativeEvent.pageY - startY.current) > LEAST_DRAG) {
      onDrag();
    }
  };
  const moves = {
    accessibilityActions: [
      {name: 'moveUp', label: t('practice.moveUp')},
      {name: 'moveDown', label: t('practice.moveDown')},
    ],
    onAccessibilityAction: (event: {nativeEvent: {actionName: string}}) =>
      onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };
  return (
    <View style={styles.drill}>
      <Row {...row} {...moves} style={layout.fill} onLongPress={onDrag} />
      <IconButton
        {...moves}
        label={t('practice.reorder', {name: row.title})}
        icon="drag-horizontal-variant"
        color="muted"
        style={handleStyle}
        delayLongPress={HOLD_MS}
        onLongPress={onDrag}
        onPressIn={({nativeEvent}) => (startY.current = nativeEvent.pageY)}
        onPressMove={onHandleMove}
      />
    </View>
  );
}
