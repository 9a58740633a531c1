import {Keyboard} from 'react-native';
import {MainButton} from 'components/MainButton';
import {SideButton} from 'components/SideButton';
import {faultySetup} from 'core/scoreboard/board';
import {useFormFrame} from 'features/forms/EntryForm/formContext';
import {t} from 'i18n';
import {SaveMatchButton} from 'scenes/match-draft/SaveMatchButton';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';

function useStartPlay() {
  const {read, show} = useOpenDraft();
  const {onFlag} = useFormFrame();
  return () => {
    const faulty = faultySetup(read().entry);
    Keyboard.dismiss();
    return faulty.length > 0 ? onFlag(faulty) : show({view: 'scoreboard'});
  };
}

export const StartButton = () => (
  <MainButton label={t('board.start')} onPress={useStartPlay()} />
);

export function Footer({isNew}: {isNew: boolean}) {
  const onStart = useStartPlay();
  const isForfeit = useEntry(entry => entry.terms.isForfeit);
  return (
    <>
      {isNew && !isForfeit && (
        <SideButton label={t('board.open')} onPress={onStart} />
      )}
      <SaveMatchButton />
    </>
  );
}
