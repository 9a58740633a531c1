import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Section} from 'components/Section';
import {formatOf, isNoRace, readFormat, rulesFor} from 'core/entry/format';
import {SKILL_TABLES} from 'core/matches/skillLevels';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {HandicapTargets, LastHandicap} from './Handicap';
import {HeadStart} from './HeadStart';
import {RaceChips} from './RaceChips';
import {ResultChips} from './ResultChips';
import {SkillLevels} from './SkillLevels';
import {styles} from './styles';

export function RaceSection({offersForfeit}: {offersForfeit: boolean}) {
  const {act} = useOpenDraft();
  const view = useEntry((entry, problems) => ({
    discipline: entry.discipline,
    rules: rulesFor(entry),
    format: formatOf(entry).kind,
    levels: formatOf(entry).skillLevels,
    inPoints: formatOf(entry).inPoints,
    hasNoRace: isNoRace(entry),
    hasHeadStart: readFormat(entry).headStart !== null,
    forfeitProblem: entry.terms.isForfeit ? problems.result : undefined,
  }));
  const {
    discipline,
    rules,
    format,
    levels,
    inPoints,
    hasNoRace,
    hasHeadStart,
    forfeitProblem,
  } = view;
  const [first] = useState(view);
  const [showsLevels, setShowsLevels] = useState(false);
  const skillTable = discipline && SKILL_TABLES[discipline];

  return (
    <Section title={t(`form.${rules.raceStyle}Section`)}>
      <View style={layout.wrap}>
        <RaceChips />
        <Chip
          isQuiet
          label={t('match.noRace')}
          isSelected={hasNoRace}
          onPress={() => act({kind: 'race', raceTo: null})}
        />
        <Chip
          isQuiet
          label={t('form.handicap')}
          isSelected={format === 'handicap'}
          onPress={() => act({kind: 'handicap', isOn: format !== 'handicap'})}
        />
        {skillTable && (
          <Chip
            label={t('form.skillLevels')}
            text={t('form.skillLevelsShort')}
            aria-expanded={showsLevels}
            style={levels && styles.typedRace}
            onPress={() => setShowsLevels(!showsLevels)}
          />
        )}
        {rules.canScoreInPoints && (
          <Chip
            isQuiet
            label={t('form.scoreInPoints')}
            text={t('form.inPoints')}
            isSelected={inPoints}
            onPress={() => act({kind: 'inPoints', isOn: !inPoints})}
          />
        )}
        {rules.rowUnit === 'frame' && (
          <Chip
            isQuiet
            label={t('snooker.headStart')}
            isSelected={hasHeadStart}
            onPress={() => act({kind: 'headStart', isOn: !hasHeadStart})}
          />
        )}
        {offersForfeit && (
          <Chip
            isQuiet
            label={t('match.forfeit')}
            isSelected={format === 'forfeit'}
            onPress={() => {
              setShowsLevels(false);
              act({kind: 'forfeit', isOn: format !== 'forfeit'});
            }}
          />
        )}
      </View>
      <LastHandicap />
      {showsLevels && skillTable && <SkillLevels table={skillTable} />}
      {levels && !showsLevels && (
        <Message tone="info" text={t('match.levels', levels)} />
      )}
      {hasHeadStart && (
        <Revealed isWanted={!first.hasHeadStart}>
          <HeadStart />
        </Revealed>
      )}
      {format === 'handicap' && (
        <Revealed isWanted={first.format !== format}>
          <HandicapTargets />
        </Revealed>
      )}
      {format === 'forfeit' && (
        <Revealed isWanted={first.format !== format}>
          <Section title={t('form.whoWon')}>
            <ResultChips />
            <Message text={describeProblem(forfeitProblem)} />
          </Section>
        </Revealed>
      )}
    </Section>
  );
}
