import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {formatOf} from 'core/entry/format';
import {BREAK_ORDERS} from 'core/matches/match';
import {SIDES} from 'core/matches/sides';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';
import {useEntry, useOpenDraft} from './useDraft';

/** In the form, a second tap leaves the breaker unknown again. */
export function FirstBreakerChoice() {
  const {act, read} = useOpenDraft();
  const chosen = useEntry(entry => entry.firstBreaker);
  return (
    <View style={styles.line}>
      {SIDES.map(side => (
        <Chip
          key={side}
          label={t(`racks.${side}Breaks`)}
          face="boardLabel"
          isSelected={side === chosen}
          style={layout.fill}
          onPress={() =>
            act({
              kind: 'firstBreaker',
              side: side === chosen && read().view === 'form' ? null : side,
            })
          }
        />
      ))}
    </View>
  );
}

/** Who broke first, and how the break passes on. `children` end its second line. */
export function BreakChoice({children}: {children?: ReactNode}) {
  const {act} = useOpenDraft();
  const chosen = useEntry(entry => formatOf(entry).breakOrder);
  return (
    <>
      <FirstBreakerChoice />
      <View style={styles.line}>
        {BREAK_ORDERS.map(order => (
          <Chip
            key={order}
            isQuiet
            label={t(`racks.${order}Order`)}
            face="keyLabel"
            isSelected={order === chosen}
            style={[
              layout.fill,
              styles.tight,
              order === chosen && styles.usual,
            ]}
            onPress={() => act({kind: 'breakOrder', order})}
          />
        ))}
        {children}
      </View>
    </>
  );
}
