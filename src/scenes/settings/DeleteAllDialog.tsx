import {useState} from 'react';
import {Dialog} from 'components/Dialog';
import {Field} from 'components/Field';
import {nameKey} from 'core/input/text';
import {t} from 'i18n';

interface Props {
  onConfirm(): void;
  onClose(): void;
}

export function DeleteAllDialog({onConfirm, onClose}: Props) {
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const isConfirmed = nameKey(typed) === nameKey(t('settings.deleteWord'));
  const onDelete = () => {
    setTried(true);
    if (isConfirmed) {
      onClose();
      onConfirm();
    }
  };
  return (
    <Dialog
      title={t('settings.deleteTitle')}
      message={t('settings.deleteMessage')}
      actions={[
        {
          label: t('settings.deleteConfirm'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      onCancel={onClose}>
      <Field
        label={t('settings.deletePrompt')}
        autoCapitalize="characters"
        limit={t('settings.deleteWord').length}
        autoCorrect={false}
        value={typed}
        error={
          hasTried && !isConfirmed ? t('settings.deleteWrongWord') : undefined
        }
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
