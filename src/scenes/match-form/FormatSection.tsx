import {memo, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Section} from 'components/Section';
import {
  backToRace,
  chooseForfeit,
  chooseHandicap,
  type Change,
} from 'core/entry/changes';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {layout} from 'theme/layout';
import {ResultChips} from './ResultChips';
import {RACE_VALUES, unlessChanged, type SectionProps} from './sectionProps';
import {useOpponent} from './useOpponent';

/** The two ways that a match can end without a plain race. */
export const FormatSection = memo(
  (props: SectionProps) => {
    const {form} = props;
    const {format} = form.values;
    const {usualHandicap} = useOpponent(props);
    const [firstFormat] = useState(format);
    const toggle = (own: typeof format, choose: Change) => ({
      isSelected: format === own,
      onPress: () => form.onChange(format === own ? backToRace : choose),
    });

    return (
      <>
        <View style={layout.wrap}>
          <Chip
            label={t('form.handicap')}
            {...toggle('handicap', chooseHandicap(usualHandicap))}
          />
          <Chip
            label={t('match.forfeit')}
            {...toggle('forfeit', chooseForfeit)}
          />
        </View>
        {format === 'forfeit' && (
          <Revealed isWanted={firstFormat !== format}>
            <Section title={t('form.whoWon')}>
              <ResultChips form={form} />
              <Message text={describeProblem(form.problems.result)} />
            </Section>
          </Revealed>
        )}
      </>
    );
  },
  unlessChanged(...RACE_VALUES, 'myScore', 'oppScore', 'namedResult'),
);
