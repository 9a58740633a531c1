import {View} from 'react-native';
import {Card} from 'components/Card';
import {Figure} from 'components/Figure';
import {Text} from 'components/Text';
import type {Match} from 'core/matches/match';
import {sequenceOf} from 'core/matches/sequence';
import {PointsAFrame} from 'features/figures/PointsAFrame';
import {ScoreFigures} from 'features/figures/ScoreFigures';
import {t} from 'i18n';
import {marginText, scoreText, winRateText} from 'i18n/describeMatch';
import {rowsWord} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import type {RecordsView} from './useRecords';

export function Results({records}: RecordsView) {
  // Three tiles share a row, and four make two.
  const variant = records.framePoints.frames > 0 ? 'half' : 'third';
  return (
    <View style={layout.wrap}>
      <Figure
        variant={variant}
        label={t('home.winRate')}
        value={winRateText(records.results)}
        detail={t('home.wonLost', {...records.results})}
      />
      <ScoreFigures variant={variant} totals={records.scores} />
      <PointsAFrame {...records.framePoints} />
    </View>
  );
}

/** Each opens its match. One that has not been set has no line. */
export function Bests({records, rules, whereOf, opener}: RecordsView) {
  const {biggestWin, mostInAMatch, mostInARow, mostRacksInARow} = records;
  const comeback = records.biggestComeback?.match;
  const from = comeback && sequenceOf(comeback).comebackFrom;
  const line = (label: string, value: string | number, match: Match) => (
    <Figure
      key={label}
      variant="ruled"
      label={label}
      value={value}
      detail={whereOf(match)}
      onPress={opener(match)}
    />
  );
  const lines = [
    mostInAMatch &&
      line(t('records.mostInAMatch'), mostInAMatch.count, mostInAMatch.match),
    mostInARow &&
      line(t('records.mostInARow'), mostInARow.count, mostInARow.match),
    mostRacksInARow &&
      line(
        t('records.mostRacksInARow', {rows: rowsWord(rules)}),
        mostRacksInARow.count,
        mostRacksInARow.match,
      ),
    from &&
      line(
        t('records.comeback'),
        t('records.fromTo', {from: scoreText(from), to: scoreText(comeback)}),
        comeback,
      ),
    biggestWin &&
      line(t('home.biggestWin'), marginText(biggestWin), biggestWin),
  ];
  return (
    lines.some(Boolean) && (
      <Card title={t('records.bests')}>
        {lines}
        {mostInAMatch && (
          <Text face="caption" color="muted">
            {t('records.mostNote')}
          </Text>
        )}
      </Card>
    )
  );
}
