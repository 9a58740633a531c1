import {IconButton} from 'components/IconButton';
import {undoableStep} from 'core/draft/reducer';
import {t} from 'i18n';
import {useDraft, useOpenDraft} from 'scenes/match-draft/useDraft';

export function UndoButton() {
  const {undo} = useOpenDraft();
  const canUndo = useDraft(draft => undoableStep(draft) !== undefined);
  return (
    <IconButton
      repeats
      label={t('common.undo')}
      icon="undo"
      disabled={!canUndo}
      onPress={undo}
    />
  );
}
