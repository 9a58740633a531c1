import {useState} from 'react';
import {Chip} from 'components/Chip';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {formatOf, gameOf, validTargets} from 'core/entry/format';
import {usualRaces} from 'core/entry/habits';
import {bestOf, rulesOf} from 'core/matches/disciplines';
import {t} from 'i18n';
import {raceText} from 'i18n/describeMatch';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {useTextScale} from 'theme/textScale';
import {styles} from './styles';

// Leaves room for No race on its line, on a phone 360 points wide.
const RACE_INPUT_WIDTH = 56;

export function RaceChips() {
  const {act, memory} = useOpenDraft();
  const [isTyping, setTyping] = useState(false);
  const width = RACE_INPUT_WIDTH * useTextScale();
  const {game, typed, raceTo, problem} = useEntry((entry, problems) => ({
    game: gameOf(entry),
    typed: formatOf(entry).kind === 'race' ? formatOf(entry).raceTo : '',
    raceTo:
      formatOf(entry).kind === 'race'
        ? validTargets(entry)?.myTarget
        : undefined,
    problem: problems.raceTo,
  }));
  const races = usualRaces(memory.habits, game);
  const {raceStyle} = rulesOf(game);
  const isTypedRace = raceTo !== undefined && !races.includes(raceTo);

  return (
    <>
      {races.map(race => (
        <Chip
          key={race}
          label={raceText(game.discipline, race)}
          text={String(raceStyle === 'bestOf' ? bestOf(race) : race)}
          isSelected={race === raceTo}
          onPress={() => {
            setTyping(false);
            act({kind: 'race', raceTo: race});
          }}
        />
      ))}
      <Input
        {...NUMBER_INPUT}
        label={t('form.raceTo')}
        face="label"
        // A chip's race is not repeated here, except while it is being typed.
        value={isTyping || raceTo === undefined || isTypedRace ? typed : ''}
        onChangeText={text => {
          setTyping(true);
          act({kind: 'typeRace', text});
        }}
        onEndEditing={() => setTyping(false)}
        placeholder={t(`form.${raceStyle}Other`)}
        isInvalid={Boolean(problem)}
        style={[styles.raceInput, {width}, isTypedRace && styles.typedRace]}
      />
      <Message text={describeProblem(problem)} />
      {raceStyle === 'bestOf' && isTypedRace && (
        <Message
          tone="info"
          text={t('form.framesToWin', {
            raceTo,
            race: raceText(game.discipline, raceTo),
          })}
        />
      )}
    </>
  );
}
