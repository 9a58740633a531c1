import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {formatOf} from 'core/entry/format';
import {SIDES} from 'core/matches/sides';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {styles} from './styles';

const INPUT_WIDTH = 72;

export function HeadStart() {
  const {act} = useOpenDraft();
  const width = INPUT_WIDTH * useTextScale();
  const {headStart, problem} = useEntry((entry, problems) => ({
    headStart: formatOf(entry).headStart,
    problem: problems.headStart,
  }));
  return (
    <Section title={t('snooker.headStartSection')}>
      <View style={layout.wrap}>
        <Input
          {...NUMBER_INPUT}
          label={t('snooker.headStart')}
          placeholder={t('form.pointsScore')}
          face="label"
          value={headStart.points}
          isInvalid={Boolean(problem)}
          onChangeText={text => act({kind: 'typeHeadStart', text})}
          style={[styles.raceInput, {width}]}
        />
        {SIDES.map(side => (
          <Chip
            key={side}
            label={t(`snooker.${side}GetsStart`)}
            isSelected={side === headStart.side}
            onPress={() => act({kind: 'headStartSide', side})}
          />
        ))}
      </View>
      <Message text={describeProblem(problem)} />
    </Section>
  );
}
