import {Keyboard, View} from 'react-native';
import {MainButton} from 'components/MainButton';
import {faultySetup} from 'core/scoreboard/board';
import {useFormFrame} from 'features/forms/EntryForm/formContext';
import {KeepScoreButton} from 'features/matches/KeepScoreButton';
import {t} from 'i18n';
import {SaveMatchButton} from 'scenes/match-draft/SaveMatchButton';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {styles} from './styles';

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
    <View style={styles.panels}>
      {isNew && !isForfeit && <KeepScoreButton onPress={onStart} />}
      <SaveMatchButton style={styles.save} />
    </View>
  );
}
