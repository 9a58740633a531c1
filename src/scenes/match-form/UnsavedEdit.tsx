import {useState} from 'react';
import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import type {MatchEntry} from 'core/entry/matchEntry';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';
import {useDraft, useOpenDraft} from 'scenes/match-draft/useDraft';

/** An edit that reopens on its draft must not pass for the saved match. */
export function UnsavedEdit({saved}: {saved: MatchEntry}) {
  const {act, read} = useOpenDraft();
  const [earlierSteps] = useState(() => read().undo);
  const isDropped = useDraft(({undo}) =>
    undo.some(
      step => step.action.kind === 'useSaved' && !earlierSteps.includes(step),
    ),
  );
  return (
    !isDropped && (
      <Banner>
        <Message
          tone="warning"
          text={t('form.holdsUnsaved')}
          hint={t('form.savedAs', {match: describeDraft(saved)})}
        />
        <Chip
          label={t('form.useSaved')}
          onPress={() => act({kind: 'useSaved', saved})}
        />
      </Banner>
    )
  );
}
