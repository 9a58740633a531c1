import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {Touchable} from 'components/Touchable';
import {
  resultsByPeriod,
  resultsByVenue,
  toughestRivals,
} from 'core/stats/breakdown';
import {selectRivalNames} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {RateBar} from 'features/figures/RateBar';
import {t} from 'i18n';
import {recordText, winRateText, wonLostText} from 'i18n/describeMatch';
import {groupName} from 'i18n/describeScope';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';
import type {HomeView} from './useHome';

const VIEWS = ['byYear', 'byVenue', 'toughest'] as const;
const FIRST_LINES = 12;

/** Where the wins and the losses are. A line opens its matches. */
export function Breakdown({matches, overview, scope}: HomeView) {
  const navigation = useAppNavigation();
  const rivalNames = useAppSelector(selectRivalNames);
  const [view, setView] = useState<(typeof VIEWS)[number]>('byYear');
  const [shown, setShown] = useState(FIRST_LINES);
  const lines = useMemo(() => {
    switch (view) {
      case 'byYear':
        return resultsByPeriod(
          matches,
          scope.period === 'career' ? 'year' : 'month',
        );
      case 'byVenue':
        return resultsByVenue(matches);
      case 'toughest':
        return toughestRivals(overview.rivals);
    }
  }, [view, matches, overview, scope]);
  return (
    <Card>
      <View style={layout.wrap}>
        {VIEWS.map(name => (
          <Chip
            key={name}
            label={t(`home.${name}`)}
            face="boardLabel"
            isSelected={name === view}
            onPress={() => setView(name)}
          />
        ))}
      </View>
      {view === 'byYear' && scope.period !== 'career' && (
        <Section title={t('home.byMonth')} />
      )}
      {lines.slice(0, shown).map(({group, results}) => {
        const name = groupName(group, rivalNames);
        const record =
          group.kind === 'rival' ? recordText(results) : wonLostText(results);
        return (
          <Touchable
            key={name}
            label={`${name}: ${winRateText(results)}, ${record}`}
            style={layout.row}
            onPress={() => navigation.navigate('MatchGroup', {group})}>
            <RateBar name={name} results={results} record={record} />
          </Touchable>
        );
      })}
      {lines.length > shown && (
        <Chip label={t('home.showAll')} onPress={() => setShown(Infinity)} />
      )}
      {view !== 'byYear' && lines.length === 0 && (
        <Message tone="info" text={t(`home.${view}Empty`)} />
      )}
    </Card>
  );
}
