import {View} from 'react-native';
import {Text} from 'components/Text';
import type {PeriodChoice} from 'core/stats/scope';
import {t} from 'i18n';
import {comparisonText} from 'i18n/describeScope';
import {layout} from 'theme/layout';

const COLORS = {up: 'green', down: 'redText', level: 'text'} as const;

/** In percentage points, against the period before. */
export function Change({
  amount,
  period,
}: {
  amount: number;
  period: PeriodChoice;
}) {
  const way = amount > 0 ? 'up' : amount < 0 ? 'down' : 'level';
  const values = {amount: Math.abs(amount)};
  const comparison = comparisonText(period);
  return (
    <View
      accessible
      role="group"
      aria-label={t('scope.change', {
        change: t(`scope.${way}`, values),
        comparison,
      })}
      style={layout.shrink}>
      <Text face="label" color={COLORS[way]}>
        {t(`scope.${way}Mark`, values)} {comparison}
      </Text>
    </View>
  );
}
