import {Card} from 'components/Card';
import {Figure} from 'components/Figure';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Overview} from 'core/stats/overview';
import {played} from 'core/stats/rates';
import {useOpponentLabel} from 'features/matches/useOpponentLabel';
import {t} from 'i18n';
import {disciplineName, marginText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

export function RecordsCard({overview}: {overview: Overview}) {
  const navigation = useAppNavigation();
  const opponentLabel = useOpponentLabel();
  const {biggestWin, mostPlayed} = overview;
  return (
    <Card>
      <Touchable
        label={t('records.title')}
        style={layout.row}
        onPress={() => navigation.navigate('Records')}>
        <Icon name="trophy" color="gold" />
        <Text face="strong" color="gold" style={layout.fill}>
          {t('records.title')}
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
      <Figure
        variant="line"
        label={t('home.longestStreak')}
        value={overview.longestWinStreak}
      />
      <Figure
        variant="line"
        label={t('home.biggestWin')}
        value={biggestWin && marginText(biggestWin)}
        detail={biggestWin && disciplineName(biggestWin.discipline)}
      />
      <Figure
        variant="line"
        label={t('home.mostPlayed')}
        value={mostPlayed && opponentLabel(mostPlayed.last)}
        detail={mostPlayed && t('matches.count', {count: played(mostPlayed)})}
      />
    </Card>
  );
}
