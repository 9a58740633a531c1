import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Dialog} from 'components/Dialog';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {mergeBackup} from 'core/backup/merge';
import type {Reading} from 'core/backup/readRecords';
import {COPIES, type CopyChoices} from 'core/backup/settle';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {describeChanges, describeLeftOut} from 'i18n/describeBackup';
import {layout} from 'theme/layout';
import {DifferenceCard} from './DifferenceCard';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface Props {
  reading: Reading;
  onRestore(reading: Reading, choices: CopyChoices): void;
  onCancel(): void;
}

/** Says what a restore will change, and follows the player's choices. */
export function RestoreDialog({reading, onRestore, onCancel}: Props) {
  const {backup, leftOut} = reading;
  const career = useAppSelector(state => state.career);
  const preferences = useAppSelector(state => state.preferences);
  const [choices, setChoices] = useState<CopyChoices>({});
  const [shown, setShown] = useState(FIRST_SHOWN);
  const merge = useMemo(
    () => mergeBackup({career, preferences}, backup, choices),
    [career, preferences, backup, choices],
  );
  const {differences} = merge;
  const outcome = Object.values(choices).includes('incoming')
    ? t('backup.replacesChosen')
    : t('backup.keepsAll');
  const changes = describeChanges(merge);
  return (
    <Dialog
      title={t('backup.previewTitle')}
      message={changes ? `${changes} ${outcome}` : t('backup.changesNothing')}
      actions={[
        {
          label: t('backup.confirm'),
          onPress: () => onRestore(reading, choices),
        },
      ]}
      onCancel={onCancel}>
      {leftOut.count > 0 && (
        <Message
          text={t('backup.leavesOut', {count: leftOut.count})}
          hint={describeLeftOut(leftOut)}
        />
      )}
      {differences.length > 0 && (
        <Section title={t('backup.differing', {count: differences.length})} />
      )}
      {differences.length > 1 && (
        <View style={layout.wrap}>
          {[undefined, ...COPIES].map(copy => (
            <Chip
              key={copy ?? 'later'}
              label={t(`backup.${copy ?? 'later'}ForAll`)}
              isSelected={differences.every(({key}) => choices[key] === copy)}
              onPress={() =>
                setChoices(
                  Object.fromEntries(differences.map(({key}) => [key, copy])),
                )
              }
            />
          ))}
        </View>
      )}
      {differences.slice(0, shown).map(difference => (
        <DifferenceCard
          key={difference.key}
          difference={difference}
          career={merge.career}
          choice={choices[difference.key]}
          onChoose={copy => setChoices({...choices, [difference.key]: copy})}
        />
      ))}
      {differences.length > shown && (
        <Chip
          label={t('backup.showMore', {count: differences.length - shown})}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Dialog>
  );
}
