import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Input, NAME_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {likelyRivals, rivalsByRecency} from 'core/entry/habits';
import {rivalChoice, type OpponentChoice} from 'core/entry/opponentChoice';
import {MAX_NAME_LENGTH} from 'core/input/checks';
import {findById} from 'core/paging';
import {opponentIn, rivalOf} from 'core/schedule/eventRival';
import {selectEvents, selectOpponents} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {rivalLabel} from 'i18n/describeMatch';
import {describeProblem} from 'i18n/describeProblem';
import {
  useDraft,
  useEntry,
  useOpenDraft,
  useOpponent,
} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {OpponentSheet} from './OpponentSheet';
import {Scouting} from './Scouting';
import {styles} from './styles';

export function OpponentSection() {
  const {act, memory} = useOpenDraft();
  const problem = useEntry((_entry, problems) => problems.opponent);
  const {choice: opponent, rival, name} = useOpponent();
  const opponents = useAppSelector(selectOpponents);
  const rivals = useMemo(
    () => rivalsByRecency(opponents, memory.habits),
    [opponents, memory.habits],
  );
  const typedName = useEntry(entry => entry.typedName);
  const eventId = useDraft(draft => draft.eventId);
  const title = useAppSelector(
    state => findById(selectEvents(state), eventId)?.title,
  );
  const offeredName =
    title && !rivalOf({title, opponentId: null}, opponents)
      ? opponentIn(title)
      : '';
  const [mode, setMode] = useState<'chips' | 'naming' | 'searching'>('chips');

  const recent = useMemo(
    () => likelyRivals(rivals, memory.habits),
    [rivals, memory.habits],
  );
  const newName =
    opponent?.kind === 'rival' && opponent.id === null ? opponent.name : null;
  const isNaming = mode === 'naming' || (newName !== null && Boolean(problem));
  const hasOwnChip =
    name !== '' &&
    !isNaming &&
    opponent?.kind !== 'solo' &&
    !(rival && recent.includes(rival));

  const onChoose = (choice: OpponentChoice) => {
    setMode('chips');
    act({kind: 'opponent', opponent: choice});
  };
  const onType = (text: string) => {
    setMode('naming');
    act({kind: 'rivalName', text});
  };

  return (
    <Section
      title={t('form.opponent')}
      note={rival && <Scouting rival={rival} />}>
      <Message tone="info" text={title && t('schedule.resultOf', {title})} />
      {offeredName !== '' && opponent === null && (
        <Chip
          label={t('form.addNamed', {name: offeredName})}
          icon="plus"
          color="gold"
          onPress={() => onChoose({kind: 'rival', id: null, name: offeredName})}
        />
      )}
      <View style={layout.wrap}>
        {hasOwnChip && (
          <Chip
            label={name}
            isSelected
            style={styles.rival}
            onPress={() => setMode(newName === null ? 'searching' : 'naming')}
          />
        )}
        {recent.map(other => (
          <Chip
            key={other.id}
            label={rivalLabel(other.name)}
            isSelected={other === rival}
            style={styles.rival}
            onPress={() => onChoose(rivalChoice(other))}
          />
        ))}
        <View style={[layout.wrap, styles.otherOpponents]}>
          <Chip
            label={t('form.findRival')}
            text=""
            icon="magnify"
            onPress={() => setMode('searching')}
          />
          <Chip
            label={t('form.newRival')}
            text={t('form.newShort')}
            aria-expanded={isNaming}
            onPress={() => onType(newName ?? (typedName || offeredName))}
          />
          <Chip
            isQuiet
            label={t('match.solo')}
            isSelected={opponent?.kind === 'solo'}
            onPress={() => onChoose({kind: 'solo'})}
          />
        </View>
      </View>
      {isNaming && (
        <>
          <Input
            {...NAME_INPUT}
            limit={MAX_NAME_LENGTH}
            autoFocus={mode === 'naming'}
            label={t('form.rivalName')}
            placeholder={t('form.rivalName')}
            value={newName ?? ''}
            isInvalid={Boolean(problem)}
            onChangeText={onType}
            onSubmitEditing={() =>
              rival ? onChoose(rivalChoice(rival)) : setMode('chips')
            }
          />
          <Message tone="info" text={rival && t('form.knownRival', {name})} />
        </>
      )}
      <Message text={describeProblem(problem)} />
      {mode === 'searching' && (
        <OpponentSheet
          rivals={rivals}
          onChoose={onChoose}
          onClose={() => setMode('chips')}
        />
      )}
    </Section>
  );
}
