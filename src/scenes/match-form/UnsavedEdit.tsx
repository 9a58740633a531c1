import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import type {MatchEntry} from 'core/entry/matchEntry';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';

interface Props {
  saved: MatchEntry;
  onUseSaved(saved: MatchEntry): void;
}

/** An edit that reopens on its draft must not pass for the saved match. */
export const UnsavedEdit = ({saved, onUseSaved}: Props) => (
  <Banner>
    <Message
      tone="warning"
      text={t('form.holdsUnsaved')}
      hint={t('form.savedAs', {match: describeDraft(saved)})}
    />
    <Chip label={t('form.useSaved')} onPress={() => onUseSaved(saved)} />
  </Banner>
);
