import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {MainButton} from 'components/MainButton';
import {Message, type MessageProps} from 'components/Message';
import {Progress} from 'components/Progress';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Switch} from 'components/Switch';
import type {Additions} from 'core/import/additions';
import {guessColumns, missingColumns} from 'core/import/columns';
import type {Answers} from 'core/import/readRow';
import {isAnswered} from 'core/import/readRows';
import type {Sheet} from 'core/import/sheet';
import {useAppDispatch} from 'data/hooks';
import {
  addImported,
  previewImport,
  undoImport,
} from 'data/transfer/importThunks';
import type {OnProgress} from 'data/transfer/runInSlices';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';
import {ColumnChips} from './ColumnChips';
import {Preview} from './Preview';
import {Questions} from './Questions';
import {useWork} from './useWork';

export function SheetImport({sheet}: {sheet: Sheet}) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [columns, setColumns] = useState(() => guessColumns(sheet.headings));
  const [answers, setAnswers] = useState<Partial<Answers>>({});
  const [added, setAdded] = useState<Additions | null>(null);
  const [isStoring, setStoring] = useState(false);
  const [news, setNews] = useState<MessageProps>({text: null});
  const {outcome, progress} = useWork(
    useCallback(
      (onProgress: OnProgress) =>
        dispatch(previewImport(sheet, columns, answers, onProgress)),
      [dispatch, sheet, columns, answers],
    ),
  );
  const reading = missingColumns(columns).length === 0 && outcome;
  const preview = reading && isAnswered(reading) && reading;
  const count = preview ? preview.added.matches.length : 0;
  const onAnswer = (answer: Partial<Answers>) =>
    setAnswers({...answers, ...answer});

  async function store(
    change: ReturnType<typeof addImported>,
    held: Additions | null,
  ) {
    setStoring(true);
    if (await dispatch(change)) {
      setAdded(held);
      setNews({
        tone: 'success',
        text: t(held ? 'importing.added' : 'importing.undone', {count}),
      });
    } else {
      setNews({text: t('importing.noRoom')});
    }
    setStoring(false);
  }

  const footer =
    isStoring || progress !== null ? (
      <View style={layout.fill}>
        <Progress share={progress ?? 1} />
      </View>
    ) : added ? (
      <MainButton label={t('common.done')} onPress={navigation.goBack} />
    ) : (
      preview &&
      count > 0 && (
        <MainButton
          label={t('importing.add', {count})}
          onPress={() => store(addImported(preview.added), preview.added)}
        />
      )
    );
  return (
    <Screen
      title={t('importing.title')}
      onBack={navigation.goBack}
      footer={footer}>
      <ScrollArea>
        {news.text && (
          <Revealed key={news.text}>
            <Message isOutcome {...news} />
          </Revealed>
        )}
        {added ? (
          <Chip
            label={t('common.undo')}
            icon="undo"
            disabled={isStoring}
            onPress={() => store(undoImport(added), null)}
          />
        ) : (
          <>
            {reading && (
              <Message
                tone="info"
                text={
                  reading.questions.size > 0
                    ? t('importing.rowsFound', {count: sheet.rows.length})
                    : null
                }
              />
            )}
            {reading && (
              <Questions
                reading={reading}
                given={answers}
                onAnswer={onAnswer}
              />
            )}
            {preview && <Preview {...preview} />}
            {count > 0 && !('league' in columns) && (
              <Switch
                label={t('importing.isLeague')}
                isOn={answers.isLeague === true}
                onToggle={() => onAnswer({isLeague: !answers.isLeague})}
              />
            )}
            <ColumnChips
              sheet={sheet}
              columns={columns}
              onChange={setColumns}
            />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
