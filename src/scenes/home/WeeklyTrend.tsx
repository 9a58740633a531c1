import {useState} from 'react';
import {Card} from 'components/Card';
import {LineChart} from 'components/Chart/LineChart';
import {Message} from 'components/Message';
import type {Discipline} from 'core/matches/disciplines';
import type {Week} from 'core/stats/overview';
import {played, winRate} from 'core/stats/rates';
import {weeklyResults} from 'core/stats/trends';
import {weekKey} from 'core/time';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {formatShortDate} from 'i18n/dates';
import {winRateText} from 'i18n/describeMatch';
import {DisciplineFilter} from 'scenes/shared/DisciplineFilter';

export function WeeklyTrend({weeks}: {weeks: readonly Week[]}) {
  const now = useNow();
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const plotted = weeklyResults(weeks, discipline);
  return (
    <Card
      title={t('home.weekly')}
      aside={<DisciplineFilter chosen={discipline} onChoose={setDiscipline} />}>
      {plotted.length === 0 ? (
        <Message tone="info" text={t('home.noWeeks')} />
      ) : (
        <LineChart
          title={t('home.weekly')}
          items={plotted}
          unit="weeks"
          pointOf={({results}) => ({
            value: winRate(results) ?? 0,
            weight: played(results),
          })}
          labelOf={({start}) => formatShortDate(start, now)}
          describe={({start, results}) =>
            `${weekKey(start)} ${winRateText(results)}`
          }
          max={100}
          suffix="%"
        />
      )}
    </Card>
  );
}
