import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {RESULTS} from 'core/matches/match';
import {DisciplineFilter} from 'features/filters/DisciplineFilter';
import {ScopeChips} from 'features/filters/ScopeChips';
import {t} from 'i18n';
import {tallyText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';
import type {MatchesView} from './useMatches';

export function Filters({filter, onFilter, found, results}: MatchesView) {
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <ScopeChips
          scope={filter.scope}
          onChange={scope => onFilter({scope})}
        />
        <DisciplineFilter
          isCompact
          chosen={filter.discipline}
          onChoose={discipline => onFilter({discipline})}
        />
        <View style={[layout.wrap, layout.grow]}>
          {RESULTS.map(result => (
            <Chip
              key={result}
              isQuiet
              label={t(`matches.${result}Filter`)}
              isSelected={filter.result === result}
              onPress={() =>
                onFilter({result: filter.result === result ? null : result})
              }
            />
          ))}
        </View>
      </View>
      {found.length > 0 && <Text face="label">{tallyText(results)}</Text>}
    </View>
  );
}
