import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {Figure} from 'components/Figure';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {t} from 'i18n';
import {disciplineName, joinParts, scoreText} from 'i18n/describeMatch';
import {ControlFigures} from 'scenes/shared/ControlFigures';
import {DisciplineChips} from 'scenes/shared/DisciplineChips';
import {layout} from 'theme/layout';
import {BreakAndRunFigures, BreakAndRunTrend} from './BreakAndRuns';
import {HighestRun, RunLengths, TopRuns} from './Runs';
import {useRecords} from './useRecords';

export function RecordsScene() {
  const view = useRecords();
  const {discipline, rules, records} = view;
  const {biggestWin} = records;
  // Where runs are long, the highest leads and a break-and-run is a rarity.
  const hasLongRuns = rules.runStep > 1;
  const showsBreakAndRuns = !hasLongRuns || records.breakAndRuns > 0;

  return (
    <Screen title={t('records.title')} onBack={view.onBack}>
      <ScrollArea>
        <DisciplineChips chosen={discipline} onChoose={view.onChoose} />
        {records.racks === 0 ? (
          <EmptyState
            icon="trophy-outline"
            title={t('records.emptyTitle', {
              discipline: disciplineName(discipline),
            })}
            message={t('records.emptyMessage', {
              section: t(`racks.${rules.rowUnit}Section`),
            })}
          />
        ) : (
          <>
            {hasLongRuns && <HighestRun {...view} />}
            {showsBreakAndRuns && <BreakAndRunFigures {...view} />}
            {records.topRuns.length > 0 && (
              <>
                <RunLengths {...view} />
                <TopRuns {...view} />
              </>
            )}
            {showsBreakAndRuns && <BreakAndRunTrend {...view} />}
          </>
        )}
        <View style={layout.wrap}>
          <ControlFigures totals={records} rules={rules} />
          <Figure
            label={t('home.biggestWin')}
            value={biggestWin && scoreText(biggestWin)}
            detail={
              biggestWin &&
              joinParts(view.opponentLabel(biggestWin), view.dayOf(biggestWin))
            }
            onPress={view.opener(biggestWin)}
          />
        </View>
        {!view.countsSolo && (
          <Message tone="info" text={t('records.soloLeftOut')} />
        )}
      </ScrollArea>
    </Screen>
  );
}
