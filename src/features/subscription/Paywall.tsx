import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Section} from 'components/Section';
import {Spinner} from 'components/Spinner';
import {Text} from 'components/Text';
import {PLAN_PERIODS} from 'core/entitlement';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {layout} from 'theme/layout';
import {BillingStatus} from './BillingStatus';
import {LegalLinks} from './LegalLinks';
import {PlanCard} from './PlanCard';
import {styles} from './styles';
import {useBilling} from './useBilling';
import {usePlans} from './usePlans';
import {useRenewalWait} from './useRenewalWait';

const BENEFITS = [
  'scoreboard',
  'logging',
  'records',
  'rivals',
  'privacy',
] as const;

export function PaywallScene({navigation}: SceneProps<'Paywall'>) {
  const {isBusy, message, onPurchase, onRestore} = useBilling();
  const {plans, onRetry} = usePlans();
  const renewal = useRenewalWait();
  if (renewal.isWaiting) {
    return <Spinner label={t('paywall.waiting')} />;
  }
  return (
    <Screen
      title={t('common.appName')}
      actions={
        <IconButton
          label={t('settings.title')}
          icon="cog-outline"
          disabled={isBusy}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <ScrollArea>
        {renewal.isUnconfirmed && (
          <Banner>
            <Message isOutcome tone="warning" text={t('paywall.unconfirmed')} />
            <Chip label={t('paywall.checkAgain')} onPress={renewal.onRetry} />
          </Banner>
        )}
        <View style={styles.card}>
          <View style={styles.glow} />
          <View>
            <Text face="eyebrow" color="muted">
              {t('paywall.eyebrow')}
            </Text>
            <Text role="heading" face="figure">
              {t('paywall.headline')}
            </Text>
          </View>
          <Text face="label">{t('paywall.required')}</Text>
          <View style={layout.stack}>
            {BENEFITS.map(benefit => (
              <View key={benefit} style={layout.row}>
                <View style={styles.tick}>
                  <Icon name="check-bold" size={14} />
                </View>
                <Text style={layout.fill}>{t(`paywall.${benefit}`)}</Text>
              </View>
            ))}
          </View>
          {plans?.[0] && <Section title={t('paywall.choose')} />}
          {plans?.map(plan => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              disabled={isBusy}
              onPress={() => onPurchase(plan.productId)}
            />
          ))}
          {plans && plans.length < PLAN_PERIODS.length && (
            <>
              <Message text={t('paywall.noPlans')} />
              <Chip
                label={t('common.tryAgain')}
                disabled={isBusy}
                onPress={onRetry}
              />
            </>
          )}
          <BillingStatus isBusy={isBusy || !plans} message={message} />
          <Text face="caption" color="muted">
            {t('paywall.renewal')}
          </Text>
        </View>
        <LegalLinks>
          <Chip
            label={t('paywall.restore')}
            disabled={isBusy}
            onPress={onRestore}
          />
        </LegalLinks>
        <Text face="caption" color="muted">
          {t('paywall.restoreNote')}
        </Text>
      </ScrollArea>
    </Screen>
  );
}
