import {Banner} from 'components/Banner';
import {Message} from 'components/Message';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';

/** Stays above every screen until a write succeeds. */
export function WriteAlert() {
  const isFailing = useAppSelector(state => state.device.isWriteFailing);

  return (
    isFailing && (
      <Banner tone="red" isAboveScreens>
        <Message isOutcome text={t('recovery.writeFailing')} />
      </Banner>
    )
  );
}
