import type {ReactNode} from 'react';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {Text} from 'components/Text';
import {
  checkSession,
  toSession,
  toSessionEntry,
  type Drill,
  type DrillSession,
  type SessionEntry,
} from 'core/drills/drill';
import {isInFuture} from 'core/time';
import {selectDrillProgress} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
import {currentTime} from 'data/device/thunks';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {EntryForm} from 'features/forms/EntryForm';
import {fieldProps} from 'features/forms/EntryForm/fieldProps';
import {futureDateQuestion} from 'features/forms/futureDateQuestion';
import {useFreshStamp} from 'features/forms/useFreshStamp';
import {WhenField} from 'features/forms/WhenField';
import {t} from 'i18n';
import {progressText} from 'i18n/describeDrill';
import {DrillHeading} from './DrillHeading';

interface Props {
  drill: Drill;
  /** The session to correct. Without one, it adds a session. */
  session?: DrillSession;
  title: string;
  saveLabel?: string;
  /** Runs as the session is handed to the store, so that its changes join that commit. */
  onSaving?(sessionId: string): void;
  onSaved?(): void;
  children?(entry: SessionEntry): ReactNode;
}

/** Takes one score, alone or as a step of the routine. */
export function SessionForm({
  drill,
  session,
  onSaving,
  children,
  ...frame
}: Props) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const progress = useAppSelector(selectDrillProgress).get(drill.id);
  const fresh = useFreshStamp();
  return (
    <EntryForm<SessionEntry>
      {...frame}
      initial={
        session
          ? toSessionEntry(session)
          : {id: fresh.id, drillId: drill.id, score: '', performedAt: fresh.now}
      }
      check={entry => checkSession(toSession(entry), drill)}
      saveQuestion={({performedAt}) =>
        futureDateQuestion(performedAt, dispatch(currentTime()))
      }
      onSave={entry => {
        onSaving?.(entry.id);
        const isTimeSet = session || entry.performedAt !== fresh.now;
        const performedAt = isTimeSet
          ? entry.performedAt
          : dispatch(currentTime());
        return dispatch(
          saveTo('drillSessions', toSession({...entry, performedAt})),
        );
      }}>
      {form => (
        <>
          <DrillHeading drill={drill} />
          <Text color="gold">{progressText(drill, progress)}</Text>
          <Field
            {...NUMBER_INPUT}
            {...fieldProps(form, 'score')}
            autoFocus
            inputMode="decimal"
            face="figure"
            label={t('practice.score')}
          />
          <WhenField
            value={form.values.performedAt}
            problem={form.problems.performedAt}
            warning={
              isInFuture(form.values.performedAt, now)
                ? t('form.futureDate')
                : null
            }
            onChange={performedAt => form.onChange({performedAt})}
          />
          {children?.(form.values)}
        </>
      )}
    </EntryForm>
  );
}
