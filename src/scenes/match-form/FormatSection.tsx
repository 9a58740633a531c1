import {memo, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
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
import {fieldProps} from 'scenes/shared/EntryForm/fieldProps';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {ResultChips} from './ResultChips';
import {unlessChanged, type SectionProps} from './sectionProps';
import {useOpponent} from './useOpponent';

const TARGET_WIDTH = 130;

/** The two ways that a match can end without a plain race. */
export const FormatSection = memo(
  (props: SectionProps) => {
    const {form} = props;
    const {format} = form.values;
    const {usualHandicap} = useOpponent(props);
    // A panel that came with the match, or from a chip above, must not scroll the form.
    const [isOpenedHere, setOpenedHere] = useState(false);
    const targetWidth = TARGET_WIDTH * useTextScale();
    const toggle = (own: typeof format, choose: Change) => ({
      isSelected: format === own,
      onPress() {
        setOpenedHere(format !== own);
        form.onChange(format === own ? backToRace : choose);
      },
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
        {format === 'handicap' && (
          <Revealed isWanted={isOpenedHere}>
            <View style={layout.wrap}>
              {(['myTarget', 'oppTarget'] as const).map(target => (
                <View
                  key={target}
                  style={[layout.grow, {flexBasis: targetWidth}]}>
                  <Field
                    {...NUMBER_INPUT}
                    {...fieldProps(form, target)}
                    label={t(`form.${target}`)}
                  />
                </View>
              ))}
            </View>
          </Revealed>
        )}
        {format === 'forfeit' && (
          <Revealed isWanted={isOpenedHere}>
            <Section title={t('form.whoWon')}>
              <ResultChips form={form} />
              <Message text={describeProblem(form.problems.result)} />
            </Section>
          </Revealed>
        )}
      </>
    );
  },
  unlessChanged(
    'discipline',
    'opponent',
    'format',
    'myTarget',
    'oppTarget',
    'myScore',
    'oppScore',
    'namedResult',
  ),
);
