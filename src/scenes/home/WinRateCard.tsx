import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Switch} from 'components/Switch';
import {Text} from 'components/Text';
import {percent, played} from 'core/stats/rates';
import {ChangeLine} from 'features/figures/ChangeLine';
import {RecentForm} from 'features/figures/RecentForm';
import {t} from 'i18n';
import {percentText, winRateText, wonLostText} from 'i18n/describeMatch';
import {colors, spacing} from 'theme';
import {layout} from 'theme/layout';
import type {HomeView} from './useHome';

function SmallFigure({
  label,
  value,
}: {
  label: string;
  value: string | null | false;
}) {
  return (
    value && (
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <Text face="caption" color="muted">
          {label} <Text face="label">{value}</Text>
        </Text>
      </View>
    )
  );
}

export function SoloSwitch({overview, countsSolo, onToggleSolo}: HomeView) {
  const {soloEntries: count} = overview;
  return (
    <Switch
      label={t('home.countSolo')}
      note={count > 0 ? t('home.includesSolo', {count}) : undefined}
      isOn={countsSolo}
      onToggle={onToggleSolo}
    />
  );
}

/** Home's one focal point: the rate, and which way it is going. */
export function WinRateCard(home: HomeView) {
  const {overview, overall, change, recentForm} = home;
  const {racksWon, racksLost, framesWon, framesLost, deciders} = overview;
  const rate = winRateText(overall);
  const wonLost = played(overall) > 0 && t('home.wonLost', {...overall});
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View
          accessible
          role="group"
          aria-label={`${t('home.winRate')}: ${rate}${wonLost ? `, ${wonLost}` : ''}`}>
          <Text face="caption" color="muted">
            {t('home.winRate')}
          </Text>
          <Text face="hero" style={styles.rate}>
            {rate}
          </Text>
        </View>
        {wonLost && (
          <View style={styles.aside}>
            <Text aria-hidden face="caption" color="muted">
              {wonLost}
            </Text>
            <SmallFigure
              label={t('home.racksWon')}
              value={percentText(percent(racksWon, racksWon + racksLost))}
            />
            <SmallFigure
              label={t('snooker.framesWon')}
              value={percentText(percent(framesWon, framesWon + framesLost))}
            />
            <SmallFigure
              label={t('home.deciders')}
              value={played(deciders) > 0 && wonLostText(deciders)}
            />
          </View>
        )}
      </View>
      {wonLost && (
        <>
          <ChangeLine change={change} />
          <RecentForm results={recentForm} />
          <Text aria-hidden face="gridLabel" color="muted">
            {t('home.newestFirst')}
          </Text>
        </>
      )}
      {home.hasSolo && <SoloSwitch {...home} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 2,
    borderColor: colors.redText,
    backgroundColor: colors.sunken,
  },
  top: {...layout.spread, alignItems: 'flex-end'},
  rate: {lineHeight: 74},
  aside: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-end',
    gap: 2,
    paddingBottom: spacing.xs,
  },
});
