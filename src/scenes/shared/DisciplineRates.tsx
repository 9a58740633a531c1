import {View} from 'react-native';
import {Ball} from 'components/Ball';
import {Card} from 'components/Card';
import {Meter} from 'components/Meter';
import {Text} from 'components/Text';
import {DISCIPLINES, RULES} from 'core/matches/disciplines';
import type {ResultsByDiscipline} from 'core/stats/overview';
import {winRate} from 'core/stats/rates';
import {t} from 'i18n';
import {disciplineName, recordText, winRateText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';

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
              <View style={layout.fill}>
                <View style={layout.spread}>
                  <Text style={layout.grow}>{name}</Text>
                  <Text face="caption" color="muted">
                    {recordText(own)}
                  </Text>
                  <Text face="label">{winRateText(own)}</Text>
                </View>
                <Meter percent={winRate(own) ?? 0} />
              </View>
            </View>
          )
        );
      })}
    </Card>
  );
}
