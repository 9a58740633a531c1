import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {ControlFigures} from 'features/figures/ControlFigures';
import {BreakCard} from 'features/figures/RackCards';
import {FigureScope, NothingInScope} from 'features/filters/FigureScope';
import {DisciplineChips} from 'features/forms/DisciplineChips';
import {t} from 'i18n';
import {disciplineName} from 'i18n/describeMatch';
import {BreakAndRunFigures, BreakAndRunTrend, Finishing} from './BreakAndRuns';
import {Bests, Results} from './MatchRecords';
import {BreaksByMonth, HighestRun, RunLengths, TopRuns} from './Runs';
import {useRecords, type RecordsView} from './useRecords';

function DisciplineRecords(view: RecordsView) {
  const {discipline, rules, records} = view;
  const hasRacks = records.hasTotals;
  // Where runs are long, the highest leads and a break-and-run is a rarity.
  const showsBreakAndRuns =
    (rules.tracksBreaks && records.perRack.chances > 0) ||
    records.breakAndRuns > 0;
  return (
    <>
      {hasRacks && rules.hasLongRuns && <HighestRun {...view} />}
      {showsBreakAndRuns && <BreakAndRunFigures {...view} />}
      <Results {...view} />
      <BreakCard
        onBreakOf={records.onBreakOf}
        breakShots={records.rackFigures.breakShots}
      />
      {showsBreakAndRuns && <Finishing {...view} />}
      <Bests {...view} />
      {(hasRacks || records.byInning.innings > 0) && (
        <Card title={t('records.control')}>
          <ControlFigures
            variant="ruled"
            totals={records}
            byInning={records.byInning}
            discipline={discipline}
          />
        </Card>
      )}
      {records.runsByLength.length > 0 && (
        <>
          <TopRuns {...view} />
          <RunLengths {...view} />
          {rules.rowUnit === 'frame' && <BreaksByMonth {...view} />}
        </>
      )}
      {showsBreakAndRuns && <BreakAndRunTrend {...view} />}
      {!hasRacks && (
        <EmptyState
          icon="trophy-outline"
          title={t(`records.${rules.runWord}Empty`, {
            discipline: disciplineName(discipline),
          })}
          message={t('records.emptyMessage', {
            section: t(`racks.${rules.rowUnit}Section`),
          })}
        />
      )}
    </>
  );
}

export function RecordsScene() {
  const view = useRecords();
  return (
    <Screen title={t('records.title')} onBack={view.onBack}>
      <ScrollArea>
        <DisciplineChips
          line={view.disciplines}
          chosen={view.discipline}
          onChoose={view.onChoose}
        />
        <FigureScope />
        {view.hasMatches ? (
          <DisciplineRecords {...view} />
        ) : (
          <NothingInScope discipline={view.discipline} />
        )}
        {!view.countsSolo && (
          <Message tone="info" text={t('records.soloLeftOut')} />
        )}
      </ScrollArea>
    </Screen>
  );
}
