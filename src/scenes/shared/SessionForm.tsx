import type {ReactNode} from 'react';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {Text} from 'components/Text';
import {
  checkSession,
  toSession,
  type Drill,
  type SessionEntry,
} from 'core/drills/drill';
import {selectDrillProgress} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {progressText} from 'i18n/describeDrill';
import {DrillHeading} from 'scenes/shared/DrillHeading';
import {EntryForm} from 'scenes/shared/EntryForm';
import {fieldProps} from 'scenes/shared/EntryForm/fieldProps';
import {useFreshStamp} from 'scenes/shared/useFreshStamp';
import {WhenField} from 'scenes/shared/WhenField';

interface Props {
  drill: Drill;
  title: string;
  saveLabel?: string;
  onSaved?(): void;
  children?: ReactNode;
}

/** Takes one score, alone or as a step of the routine. */
export function SessionForm({
  drill,
  title,
  saveLabel,
  onSaved,
  children,
}: Props) {
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectDrillProgress).get(drill.id);
  const {id, now} = useFreshStamp();
  return (
    <EntryForm<SessionEntry>
      title={title}
      initial={{id, drillId: drill.id, score: '', performedAt: now}}
      check={entry => checkSession(toSession(entry), drill)}
      saveLabel={saveLabel}
      onSave={entry => dispatch(saveTo('drillSessions', toSession(entry)))}
      onSaved={onSaved}>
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
            onChange={performedAt => form.onChange({performedAt})}
          />
          {children}
        </>
      )}
    </EntryForm>
  );
}
