import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Plan} from 'core/entitlement';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';

interface Props {
  plan: Plan;
  disabled: boolean;
  onPress(): void;
}

/** App review asks that the billed amount be the most prominent text. */
export function PlanCard({plan, ...touch}: Props) {
  const {period, price, trialEligible, trial} = plan;
  const name = t(`paywall.${period}`);
  const amount = t(`paywall.${period}Price`, {price});
  const offer =
    trialEligible &&
    trial &&
    t(`paywall.${trial.unit}Trial`, {count: trial.count});
  const billing = `${t(offer ? 'paywall.afterTrial' : 'paywall.billedNow')}. ${t('paywall.renews')}`;
  return (
    <Touchable
      label={[name, offer, amount, billing].filter(Boolean).join(', ')}
      style={[styles.plan, period === 'yearly' && styles.featuredPlan]}
      {...touch}>
      <View style={layout.spread}>
        <Text face="strong">{name}</Text>
        {offer && (
          <View style={styles.trial}>
            <Text face="gridLabel" color="onBright">
              {offer}
            </Text>
          </View>
        )}
      </View>
      <Text face="figure">{amount}</Text>
      <Text face="caption" color="muted">
        {billing}
      </Text>
    </Touchable>
  );
}
