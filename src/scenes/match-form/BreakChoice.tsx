import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {
  BREAK_ORDERS,
  SIDES,
  type BreakOrder,
  type Side,
} from 'core/matches/match';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';
import {useEntry} from './useEntry';

interface Props {
  onFirst(side: Side): void;
  onOrder(order: BreakOrder): void;
}

/** Who broke first, and how the break passes on. */
export function BreakChoice({onFirst, onOrder}: Props) {
  const {firstBreaker, breakOrder} = useEntry(entry => ({
    firstBreaker: entry.firstBreaker,
    breakOrder: entry.breakOrder,
  }));
  return (
    <>
      <View style={styles.panels}>
        {SIDES.map(side => (
          <Chip
            key={side}
            label={t(`racks.${side}Breaks`)}
            face="boardLabel"
            isSelected={side === firstBreaker}
            style={layout.fill}
            onPress={() => onFirst(side)}
          />
        ))}
      </View>
      <View style={styles.panels}>
        {BREAK_ORDERS.map(order => (
          <Chip
            key={order}
            isQuiet
            label={t(`racks.${order}Order`)}
            face="gridLabel"
            isSelected={order === breakOrder}
            style={[layout.fill, order === breakOrder && styles.usual]}
            onPress={() => onOrder(order)}
          />
        ))}
      </View>
    </>
  );
}
