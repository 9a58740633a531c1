import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {nameResult} from 'core/entry/changes';
import {resultOf} from 'core/entry/readEntry';
import {RESULTS} from 'core/matches/match';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import type {SectionProps} from './sectionProps';

/** Names the winner, where no race does. */
export function ResultChips({form}: Pick<SectionProps, 'form'>) {
  const chosen = resultOf(form.values) ?? form.values.namedResult;
  return (
    <View style={layout.wrap}>
      {RESULTS.map(result => (
        <Chip
          key={result}
          label={t(`form.${result}Named`)}
          fill={result === 'win' ? 'green' : 'red'}
          isSelected={result === chosen}
          onPress={() => form.onChange(nameResult(result))}
        />
      ))}
    </View>
  );
}
