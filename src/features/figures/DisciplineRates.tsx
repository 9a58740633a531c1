import {View} from 'react-native';
import {Ball} from 'components/Ball';
import {Card} from 'components/Card';
import {DISCIPLINES, RULES} from 'core/matches/disciplines';
import type {ResultsByDiscipline} from 'core/stats/overview';
import {t} from 'i18n';
import {disciplineName, winRateText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';
import {RateBar} from './RateBar';

export function DisciplineRates({results}: {results: ResultsByDiscipline}) {
  return (
    <Card title={t('home.byDiscipline')}>
      {DISCIPLINES.map(discipline => {
        const own = results[discipline];
        const name = disciplineName(discipline);
        return (
          own && (
            <View
              key={discipline}
              accessible
              role="group"
              aria-label={`${name}: ${winRateText(own)}, ${t('home.wonLost', {...own})}`}
              style={layout.row}>
              <Ball number={RULES[discipline].ball} size={24} />
              <RateBar name={name} results={own} />
            </View>
          )
        );
      })}
    </Card>
  );
}
