import {IconButton} from 'components/IconButton';
import {t} from 'i18n';

interface Props {
  onEdit?(): void;
  onDelete?(): void;
}

/** The title bar's Edit and Delete. */
export function RecordActions({onEdit, onDelete}: Props) {
  return (
    <>
      {onEdit && (
        <IconButton
          label={t('common.edit')}
          icon="pencil-outline"
          onPress={onEdit}
        />
      )}
      {onDelete && (
        <IconButton
          label={t('common.delete')}
          icon="trash-can-outline"
          color="redText"
          onPress={onDelete}
        />
      )}
    </>
  );
}
