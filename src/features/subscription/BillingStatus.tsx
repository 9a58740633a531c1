import {ActivityIndicator} from 'react-native';
import {Message, type MessageProps} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {t} from 'i18n';
import {colors} from 'theme';

interface Props {
  isBusy: boolean;
  message: MessageProps | null;
}

export function BillingStatus({isBusy, message}: Props) {
  if (isBusy) {
    return (
      <ActivityIndicator
        aria-label={t('paywall.waiting')}
        color={colors.gold}
      />
    );
  }
  return (
    message && (
      <Revealed>
        <Message isOutcome {...message} />
      </Revealed>
    )
  );
}
