import {useMemo, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {Chip} from 'components/Chip';
import {Input, NAME_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import type {Answers} from 'core/import/readRow';
import type {SheetReading} from 'core/import/readRows';
import {MAX_NAME_LENGTH} from 'core/input/checks';
import {searchRivals} from 'core/rivals/search';
import {DisciplineChips} from 'features/forms/DisciplineChips';
import {t} from 'i18n';
import {layout} from 'theme/layout';

const NAMES_OFFERED = 6;

const CHOICES = [
  [
    'dateOrder',
    [
      ['day', 'dayFirst'],
      ['month', 'monthFirst'],
    ],
  ],
  [
    'isFrameARow',
    [
      [true, 'frameARow'],
      [false, 'matchARow'],
    ],
  ],
  [
    'arePoints',
    [
      [true, 'points'],
      [false, 'racks'],
    ],
  ],
] as const;

interface Props {
  reading: SheetReading;
  given: Partial<Answers>;
  onAnswer(answer: Partial<Answers>): void;
}

function OwnName({reading: {names}, given, onAnswer}: Props) {
  const [query, setQuery] = useState('');
  const players = useMemo(() => names.map(name => ({name})), [names]);
  const found = searchRivals(players, query)
    .slice(0, NAMES_OFFERED)
    .map(({name}) => name);
  return (
    <Section title={t('importing.whichIsYou')}>
      <Input
        {...NAME_INPUT}
        limit={MAX_NAME_LENGTH}
        label={t('importing.ownName')}
        placeholder={t('importing.ownName')}
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 && (
        <Message tone="info" text={t('importing.noSuchName')} />
      )}
      <View style={layout.wrap}>
        {[...new Set(found.concat(given.ownName ?? []))].map(ownName => (
          <Chip
            key={ownName}
            label={ownName}
            isSelected={ownName === given.ownName}
            onPress={() => {
              Keyboard.dismiss();
              onAnswer({ownName});
            }}
          />
        ))}
      </View>
    </Section>
  );
}

/** Only what the file cannot tell, each once. */
export function Questions(props: Props) {
  const {reading, given, onAnswer} = props;
  const {questions} = reading;
  const answers = {...reading.answers, ...given};
  return (
    <>
      {questions.has('ownName') && <OwnName {...props} />}
      {questions.has('discipline') && (
        <Section title={t('importing.discipline')}>
          <DisciplineChips
            chosen={answers.discipline ?? null}
            onChoose={discipline => onAnswer({discipline})}
          />
        </Section>
      )}
      {CHOICES.filter(([question]) => questions.has(question)).map(
        ([question, choices]) => (
          <Section key={question} title={t(`importing.${question}`)}>
            <View style={layout.wrap}>
              {choices.map(([value, name]) => (
                <Chip
                  key={name}
                  label={t(`importing.${name}`)}
                  isSelected={answers[question] === value}
                  onPress={() => onAnswer({[question]: value})}
                />
              ))}
            </View>
          </Section>
        ),
      )}
    </>
  );
}
