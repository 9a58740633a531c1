import {View} from 'react-native';
import {Figure} from 'components/Figure';
import {sequenceOf} from 'core/matches/sequence';
import {t} from 'i18n';
import {marginText, scoreText, winRateText} from 'i18n/describeMatch';
import {rowsWord} from 'i18n/describeRacks';
import {ControlFigures} from 'scenes/shared/ControlFigures';
import {FramesWon, PointsAFrame} from 'scenes/shared/FrameFigures';
import {layout} from 'theme/layout';
import type {RecordsView} from './useRecords';

/** What results and rack winners show; the first two need no racks. */
export function MatchRecords({
  records,
  overview,
  discipline,
  rules,
  whereOf,
  opener,
}: RecordsView) {
  const {biggestWin, mostRacksInARow, biggestComeback, results} = records;
  const comeback = biggestComeback?.match;
  const from = comeback && sequenceOf(comeback).comebackFrom;
  return (
    <View style={layout.wrap}>
      {rules.rowUnit === 'frame' && <FramesWon overview={overview} />}
      <PointsAFrame {...records.framePoints} />
      {mostRacksInARow && (
        <Figure
          label={t('records.mostRacksInARow', {rows: rowsWord(rules)})}
          value={mostRacksInARow.count}
          detail={whereOf(mostRacksInARow.match)}
          onPress={opener(mostRacksInARow.match)}
        />
      )}
      {from && (
        <Figure
          label={t('records.comeback')}
          value={t('records.fromTo', {
            from: scoreText(from),
            to: scoreText(comeback),
          })}
          detail={whereOf(comeback)}
          onPress={opener(comeback)}
        />
      )}
      <Figure
        label={t('home.winRate')}
        value={winRateText(results)}
        detail={t('home.wonLost', {...results})}
      />
      <Figure
        label={t('home.biggestWin')}
        value={biggestWin && marginText(biggestWin)}
        detail={biggestWin && whereOf(biggestWin)}
        onPress={opener(biggestWin)}
      />
      {(records.racks > 0 || records.byInning.innings > 0) && (
        <ControlFigures
          totals={records}
          byInning={records.byInning}
          discipline={discipline}
        />
      )}
    </View>
  );
}
