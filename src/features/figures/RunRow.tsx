import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {rulesOf} from 'core/matches/disciplines';
import type {Run} from 'core/records/runs';
import {useNow} from 'data/hooks';
import {useOpponentLabel} from 'features/matches/useOpponentLabel';
import {t} from 'i18n';
import {formatDay} from 'i18n/dates';
import {joinParts} from 'i18n/describeMatch';
import {rowPlace} from 'i18n/describeRacks';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

interface Props {
  run: Run;
  /** How many runs of this length there are, of which it is the last. */
  times?: number;
  isInCard?: boolean;
}

/** One run or break, which opens its match. */
export function RunRow({run, times = 1, isInCard}: Props) {
  const navigation = useAppNavigation();
  const {length, match, rackIndex, breakAndRun} = run;
  const rules = rulesOf(match);
  const against = t('match.against', {opponent: useOpponentLabel()(match)});
  const opponent =
    times > 1 ? t('records.timesAndLast', {times, opponent: against}) : against;
  const place = joinParts(
    formatDay(match.playedAt, useNow()),
    rackIndex !== null && rowPlace(rules, rackIndex),
  );
  return (
    <Row
      isInCard={isInCard}
      title={opponent}
      subtitle={place}
      label={joinParts(
        t(`records.${rules.runWord}Of`, {run: length, opponent, place}),
        breakAndRun && t('racks.breakAndRunMark'),
      )}
      leading={<Text face="figure">{length}</Text>}
      trailing={
        <View style={layout.row}>
          {breakAndRun && <Icon name="star" color="gold" size={18} />}
          <Icon name="chevron-right" color="muted" />
        </View>
      }
      onPress={() => navigation.navigate('MatchDetail', {id: match.id})}
    />
  );
}
