import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {nameResult} from 'core/entry/changes';
import {resultOf} from 'core/entry/readEntry';
import {RESULTS} from 'core/matches/match';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {useEntry, useEntryChange} from './useEntry';

/** Names the winner, where no race does. */
export function ResultChips() {
  const onChange = useEntryChange();
  const chosen = useEntry(entry => resultOf(entry) ?? entry.namedResult);
  return (
    <View style={layout.wrap}>
      {RESULTS.map(result => (
        <Chip
          key={result}
          label={t(`form.${result}Named`)}
          fill={result === 'win' ? 'green' : 'red'}
          isSelected={result === chosen}
          onPress={() => onChange(nameResult(result))}
        />
      ))}
    </View>
  );
}
