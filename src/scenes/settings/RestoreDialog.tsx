import {useState} from 'react';
import {Dialog, type DialogProps} from 'components/Dialog';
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

type Content = Omit<DialogProps, 'onCancel'>;

const SIDES = ['own', 'incoming'] as const;

function clashContent(
  clash: RestorePreview['clashes'][number],
  onChoose: (side: (typeof SIDES)[number]) => void,
): Content {
  const subject =
    typeof clash.subject === 'string'
      ? clash.subject
      : t('backup.clashMatch', {date: formatDate(clash.subject)});
  return {
    step: clash.key,
    title: t('backup.clashTitle', {subject}),
    message: t('backup.clashMessage'),
    actions: SIDES.map(side => ({
      label: t(`backup.${side}Choice`),
      onPress: () => onChoose(side),
    })),
    children: SIDES.map(side => (
      <Section key={side} title={t(`backup.${side}Notes`)}>
        <Text selectable>{clash[side]}</Text>
      </Section>
    )),
  };
}

function previewContent(
  preview: RestorePreview,
  choices: NotesChoices,
  onConfirm: () => void,
): Content {
  const {leftOut} = preview;
  const replaced = describeReplaced(preview.replaced);
  const outcome = Object.values(choices).includes('incoming')
    ? t('backup.replacesNotes')
    : t('backup.keepsAll');
  return {
    title: t('backup.previewTitle'),
    message: `${describeChanges(preview)} ${outcome}`.trim(),
    actions: [{label: t('backup.confirm'), onPress: onConfirm}],
    children: (
      <>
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
      </>
    ),
  };
}

/** Asks about each pair of notes that cannot be joined, then says what will change. */
export function RestoreDialog({preview, onRestore, onCancel}: Props) {
  const [choices, setChoices] = useState<NotesChoices>({});
  const clash = preview.clashes.find(({key}) => !choices[key]);
  const content = clash
    ? clashContent(clash, side => setChoices({...choices, [clash.key]: side}))
    : previewContent(preview, choices, () => onRestore(preview, choices));
  return <Dialog {...content} onCancel={onCancel} />;
}
