import {View} from 'react-native';
import {Text} from 'components/Text';
import type {RateChange} from 'core/stats/change';
import {selectComparedSeason, selectScope} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {comparisonText} from 'i18n/describeScope';
import {layout} from 'theme/layout';

const COLORS = {
  up: 'green',
  down: 'redText',
  steady: 'muted',
  tooEarly: 'muted',
} as const;

/** A verdict, then both rates and what they cover. */
export function ChangeLine({
  change,
  isCentered,
}: {
  change: RateChange;
  isCentered?: boolean;
}) {
  const {period} = useAppSelector(selectScope);
  const season = useAppSelector(selectComparedSeason);
  const {verdict, amount} = change;
  const comparison = comparisonText(change, period, season);
  return (
    <View
      accessible
      role="group"
      aria-label={t('scope.change', {
        change: t(`scope.${verdict}`, {amount}),
        comparison,
      })}>
      <Text
        face="caption"
        color="muted"
        style={isCentered && layout.centeredText}>
        <Text face="label" color={COLORS[verdict]}>
          {t(`scope.${verdict}Mark`, {amount})}
        </Text>
        {` · ${comparison}`}
      </Text>
    </View>
  );
}
