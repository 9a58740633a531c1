import {useState} from 'react';
import {Card} from 'components/Card';
import {LineChart} from 'components/Chart/LineChart';
import type {Discipline} from 'core/matches/disciplines';
import {winRate} from 'core/stats/rates';
import {rollingRates} from 'core/stats/trends';
import {weekKey} from 'core/time';
import {selectWeeks} from 'data/figures/selectors';
import {useAppSelector, useNow} from 'data/hooks';
import {DisciplineFilter} from 'features/filters/DisciplineFilter';
import {NothingInScope} from 'features/filters/FigureScope';
import {t} from 'i18n';
import {formatShortDate} from 'i18n/dates';
import {winRateText, wonLostText} from 'i18n/describeMatch';
import type {HomeView} from './useHome';

export function WeeklyTrend({scope, matches}: HomeView) {
  const now = useNow();
  const [discipline, setDiscipline] = useState<Discipline | null>(null);
  const plotted = useAppSelector(state =>
    selectWeeks(state, scope, discipline),
  );
  return (
    <Card
      title={t('home.weekly')}
      aside={<DisciplineFilter chosen={discipline} onChoose={setDiscipline} />}>
      {plotted.length === 0 ? (
        <NothingInScope discipline={discipline} />
      ) : (
        <LineChart
          // Another selection starts again at its latest weeks.
          key={`${discipline}/${plotted[0]?.start}/${plotted.length}`}
          title={t('home.weekly')}
          items={plotted}
          valueOf={({results}) => winRate(results) ?? 0}
          trend={{
            label: t('home.rolling'),
            valuesOf: shown => rollingRates(matches, shown, discipline),
          }}
          readOut={({start, results}) =>
            t('home.weekReadOut', {
              date: formatShortDate(start, now),
              rate: winRateText(results),
              results: wonLostText(results),
            })
          }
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
