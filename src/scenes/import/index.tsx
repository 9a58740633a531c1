import {useCallback} from 'react';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Progress} from 'components/Progress';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {IMPORT_LIMITS, readSheet} from 'core/import/sheet';
import {runInSlices, type OnProgress} from 'data/transfer/runInSlices';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {SheetImport} from './SheetImport';
import {useStartImport} from './useStartImport';
import {useWork} from './useWork';

export function ImportScene({navigation, route}: SceneProps<'Import'>) {
  const {file} = route.params;
  const onPick = useStartImport();
  const {outcome, progress} = useWork(
    useCallback(
      (onProgress: OnProgress) => runInSlices(readSheet(file), onProgress),
      [file],
    ),
  );
  const read = progress === null ? outcome : undefined;
  return read && 'rows' in read ? (
    <SheetImport sheet={read} />
  ) : (
    <Screen title={t('importing.title')} onBack={navigation.goBack}>
      <ScrollArea>
        {read ? (
          <>
            <Message
              isOutcome
              text={`${t(`importing.${read.code}`, {...IMPORT_LIMITS, ...read})} ${t('backup.nothingChanged')}`}
            />
            <Chip label={t('importing.another')} onPress={onPick} />
          </>
        ) : (
          <Progress share={progress ?? 0} />
        )}
      </ScrollArea>
    </Screen>
  );
}
