import {Message} from 'components/Message';
import {rulesFor} from 'core/entry/format';
import {t} from 'i18n';
import {describeWarning} from 'i18n/describeRacks';
import {useDraft, useOpenDraft} from './useDraft';

export function useRefusalText() {
  const {refusal} = useOpenDraft();
  return useDraft(({entry}) => {
    const last = refusal();
    return last && describeWarning(last, rulesFor(entry));
  });
}

/** Why the last tap changed nothing. */
export const RefusalMessage = () => (
  <Message isOutcome text={useRefusalText()} hint={t('board.notTaken')} />
);
