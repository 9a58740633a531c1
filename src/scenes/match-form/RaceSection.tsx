import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Section} from 'components/Section';
import {
  backToRace,
  chooseForfeit,
  chooseRace,
  isNoRace,
  typeTargets,
} from 'core/entry/formatChanges';
import {rulesOf} from 'core/matches/disciplines';
import {SKILL_TABLES} from 'core/matches/skillLevels';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {layout} from 'theme/layout';
import {HandicapTargets, LastHandicap} from './Handicap';
import {RaceChips} from './RaceChips';
import {ResultChips} from './ResultChips';
import {SkillLevels} from './SkillLevels';
import {useEntry, useEntryChange, useEntryChoice} from './useEntry';

export function RaceSection() {
  const onChange = useEntryChange();
  const onChoose = useEntryChoice();
  const {discipline, format, raceStyle, hasNoRace, forfeitProblem} = useEntry(
    (entry, problems) => ({
      discipline: entry.discipline,
      format: entry.format,
      raceStyle: rulesOf(entry).raceStyle,
      hasNoRace: isNoRace(entry),
      forfeitProblem: entry.format === 'forfeit' ? problems.result : undefined,
    }),
  );
  const [firstFormat] = useState(format);
  const [wantsLevels, setWantsLevels] = useState(false);
  const skillTable = discipline && SKILL_TABLES[discipline];
  const showsLevels = wantsLevels && format === 'handicap';

  return (
    <Section title={t(`form.${raceStyle}Section`)}>
      <RaceChips />
      <View style={layout.wrap}>
        <Chip
          isQuiet
          label={t('match.noRace')}
          isSelected={hasNoRace}
          onPress={() => onChange(chooseRace(''))}
        />
        <Chip
          isQuiet
          label={t('form.handicap')}
          isSelected={format === 'handicap'}
          onPress={() =>
            onChoose(format === 'handicap' ? backToRace : typeTargets({}))
          }
        />
        {skillTable && (
          <Chip
            label={t('form.skillLevels')}
            text={t('form.skillLevelsShort')}
            aria-expanded={showsLevels}
            onPress={() => {
              setWantsLevels(!showsLevels);
              onChange(typeTargets({}));
            }}
          />
        )}
        <Chip
          isQuiet
          label={t('match.forfeit')}
          isSelected={format === 'forfeit'}
          onPress={() =>
            onChoose(format === 'forfeit' ? backToRace : chooseForfeit)
          }
        />
      </View>
      <LastHandicap />
      {showsLevels && skillTable && (
        <SkillLevels key={discipline} table={skillTable} />
      )}
      {format === 'handicap' && (
        <Revealed isWanted={firstFormat !== format}>
          <HandicapTargets />
        </Revealed>
      )}
      {format === 'forfeit' && (
        <Revealed isWanted={firstFormat !== format}>
          <Section title={t('form.whoWon')}>
            <ResultChips />
            <Message text={describeProblem(forfeitProblem)} />
          </Section>
        </Revealed>
      )}
    </Section>
  );
}
