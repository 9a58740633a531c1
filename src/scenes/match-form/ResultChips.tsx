import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {namedResultOf, resultOf} from 'core/entry/readEntry';
import {RESULTS} from 'core/matches/match';
import {t} from 'i18n';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';

/** Names the winner, where no race does. */
export function ResultChips() {
  const {act} = useOpenDraft();
  const chosen = useEntry(entry => resultOf(entry) ?? namedResultOf(entry));
  return (
    <View style={layout.wrap}>
      {RESULTS.map(result => (
        <Chip
          key={result}
          label={t(`form.${result}Named`)}
          fill={result === 'win' ? 'green' : 'red'}
          isSelected={result === chosen}
          onPress={() => act({kind: 'result', result})}
        />
      ))}
    </View>
  );
}
