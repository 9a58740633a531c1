import {View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';

interface Props {
  title: string;
  subtitle: string;
  onPress(): void;
  onMove(places: number): void;
}

export function DrillRow({onMove, ...row}: Props) {
  const onDrag = useReorderableDrag();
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
        onPressIn={onDrag}
      />
    </View>
  );
}
