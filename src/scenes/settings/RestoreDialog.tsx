import {useState} from 'react';
import {Dialog} from 'components/Dialog';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import type {NotesChoices} from 'core/backup/notesJoiner';
import type {RestorePreview} from 'data/transfer/thunks';
import {t} from 'i18n';
import {formatDate} from 'i18n/dates';
import {
  describeChanges,
  describeLeftOut,
  describeReplaced,
} from 'i18n/describeBackup';

interface Props {
  preview: RestorePreview;
  onRestore(preview: RestorePreview, choices: NotesChoices): void;
  onCancel(): void;
}

const SIDES = ['own', 'incoming'] as const;

/** Asks about each pair of notes that cannot be joined, then says what will change. */
export function RestoreDialog({preview, onRestore, onCancel}: Props) {
  const [choices, setChoices] = useState<NotesChoices>({});
  const clash = preview.clashes.find(({key}) => !choices[key]);
  if (clash) {
    const subject =
      typeof clash.subject === 'string'
        ? clash.subject
        : t('backup.clashMatch', {date: formatDate(clash.subject)});
    return (
      <Dialog
        key={clash.key}
        title={t('backup.clashTitle', {subject})}
        message={t('backup.clashMessage')}
        actions={SIDES.map(side => ({
          label: t(`backup.${side}Choice`),
          onPress: () => setChoices({...choices, [clash.key]: side}),
        }))}
        onCancel={onCancel}>
        {SIDES.map(side => (
          <Section key={side} title={t(`backup.${side}Notes`)}>
            <Text selectable>{clash[side]}</Text>
          </Section>
        ))}
      </Dialog>
    );
  }

  const {leftOut} = preview;
  const replaced = describeReplaced(preview.replaced);
  const outcome = Object.values(choices).includes('incoming')
    ? t('backup.replacesNotes')
    : t('backup.keepsAll');
  return (
    <Dialog
      title={t('backup.previewTitle')}
      message={`${describeChanges(preview)} ${outcome}`.trim()}
      actions={[
        {
          label: t('backup.confirm'),
          onPress: () => onRestore(preview, choices),
        },
      ]}
      onCancel={onCancel}>
      <Message
        tone="info"
        text={replaced && t('backup.replaces')}
        hint={replaced}
      />
      {leftOut.count > 0 && (
        <Message
          text={t('backup.leavesOut', {count: leftOut.count})}
          hint={describeLeftOut(leftOut)}
        />
      )}
    </Dialog>
  );
}
