import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Figure} from 'components/Figure';
import {periodOf} from 'core/entitlement';
import {useAppSelector} from 'data/hooks';
import {selectIsUnconfirmed, selectIsUnlocked} from 'data/subscription/thunks';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {BillingStatus} from './BillingStatus';
import {useBilling} from './useBilling';

/** No renewal date is shown: Google Play gives the app none. */
export function SubscriptionCard() {
  const {isBusy, message, onManage, onRestore} = useBilling();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const lockedStatus = useAppSelector(selectIsUnconfirmed)
    ? 'settings.unconfirmed'
    : 'settings.inactive';
  const period = useAppSelector(state =>
    periodOf(state.entitlement?.productId),
  );
  return (
    <Card title={t('settings.subscription')}>
      <Figure
        variant="line"
        label={t('settings.status')}
        value={t(isUnlocked ? 'settings.active' : lockedStatus)}
        detail={isUnlocked && period ? t(`paywall.${period}`) : null}
      />
      <View style={layout.wrap}>
        <Chip
          label={t('settings.manage')}
          disabled={isBusy}
          onPress={onManage}
        />
        <Chip
          label={t('paywall.restore')}
          disabled={isBusy}
          onPress={onRestore}
        />
      </View>
      <BillingStatus isBusy={isBusy} message={message} />
    </Card>
  );
}
