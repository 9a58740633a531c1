import {memo, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Section} from 'components/Section';
import {chooseHandicap, chooseRace} from 'core/entry/changes';
import {validTargets} from 'core/entry/readEntry';
import {parseNumber} from 'core/input/text';
import {rulesOf} from 'core/matches/disciplines';
import {t} from 'i18n';
import {raceText} from 'i18n/describeMatch';
import {describeProblem} from 'i18n/describeProblem';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {HandicapTargets} from './HandicapTargets';
import {RACE_VALUES, unlessChanged, type SectionProps} from './sectionProps';
import {styles} from './styles';
import {useOpponent} from './useOpponent';

const RACE_INPUT_WIDTH = 64;

export const RaceSection = memo(
  (props: SectionProps) => {
    const {values, problems, onChange} = props.form;
    const {discipline, format} = values;
    const {races, raceStyle} = rulesOf(discipline);
    const {usualHandicap} = useOpponent(props);
    const [firstFormat] = useState(format);
    const width = RACE_INPUT_WIDTH * useTextScale();
    const typed = format === 'race' ? values.raceTo : '';
    const raceTo = parseNumber(typed);
    const targets = validTargets(values);
    const isOwnRace = raceTo !== null && targets && !races.includes(raceTo);

    return (
      <Section title={t(`form.${raceStyle}Section`)}>
        <View style={layout.wrap}>
          {races.map(race => (
            <Chip
              key={race}
              label={raceText(discipline, race)}
              text={raceStyle === 'raceTo' ? String(race) : undefined}
              isSelected={race === raceTo}
              onPress={() => onChange(chooseRace(String(race)))}
            />
          ))}
          <Input
            {...NUMBER_INPUT}
            label={t('form.raceTo')}
            placeholder={t(`form.${raceStyle}Other`)}
            face="label"
            value={typed}
            isInvalid={Boolean(problems.raceTo)}
            onChangeText={text => onChange(chooseRace(text))}
            style={[
              styles.raceInput,
              {width},
              isOwnRace ? styles.typedRace : targets && styles.chipRace,
            ]}
          />
          <Chip
            label={t('match.noRace')}
            isSelected={format === 'race' && raceTo === null}
            onPress={() => onChange(chooseRace(''))}
          />
        </View>
        <Message text={describeProblem(problems.raceTo)} />
        {raceStyle === 'bestOf' && raceTo !== null && targets && (
          <Message
            tone="info"
            text={t('form.framesToWin', {
              raceTo,
              race: raceText(discipline, raceTo),
            })}
          />
        )}
        {format === 'handicap' && (
          <Revealed isWanted={firstFormat !== format}>
            <HandicapTargets form={props.form} />
          </Revealed>
        )}
        {format === 'race' && usualHandicap && (
          <Chip
            label={t('form.lastHandicap', {...usualHandicap})}
            color="gold"
            onPress={() => onChange(chooseHandicap(usualHandicap))}
          />
        )}
      </Section>
    );
  },
  unlessChanged(...RACE_VALUES),
);
