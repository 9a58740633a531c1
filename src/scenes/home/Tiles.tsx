import {View} from 'react-native';
import {Figure} from 'components/Figure';
import {isOnlySnooker, type Overview} from 'core/stats/overview';
import {useNow} from 'data/hooks';
import {t} from 'i18n';
import {formatShortDate} from 'i18n/dates';
import {bestRunUnit} from 'i18n/describeRacks';
import {layout} from 'theme/layout';

export function Tiles({overview}: {overview: Overview}) {
  const now = useNow();
  const {streak, bestRun, breakAndRuns, totalRacks, totalFrames} = overview;
  const isSnooker = isOnlySnooker(overview);
  return (
    <View style={layout.wrap}>
      <Figure
        variant="third"
        label={t('home.streak')}
        value={streak && `${t(`match.${streak.result}Letter`)}${streak.length}`}
        detail={
          streak && t('home.since', {date: formatShortDate(streak.since, now)})
        }
      />
      <Figure
        variant="third"
        label={t(isSnooker ? 'records.breakHighest' : 'home.bestRun')}
        spokenLabel={`${t('home.bestRun')}:`}
        value={bestRun?.length}
        isUnit
        detail={bestRunUnit(bestRun)}
      />
      <Figure
        variant="third"
        label={t(isSnooker ? 'snooker.totalFrames' : 'home.totalRacks')}
        spokenLabel={isSnooker ? t('snooker.noRacksButFrames') : undefined}
        value={streak && (isSnooker ? totalFrames : totalRacks)}
        detail={
          breakAndRuns > 0
            ? t('home.breakAndRuns', {count: breakAndRuns})
            : null
        }
      />
    </View>
  );
}
