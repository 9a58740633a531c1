import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {dequal} from 'dequal';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useFormState} from 'react-final-form';
import {Dialog} from 'components/Dialog';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';
import {useFormPick} from './formContext';

export interface LeaveEvents<Values> {
  /** The form began with unsaved values, as a resumed draft does. */
  isResumed?: boolean;
  /** Offers a way out that keeps the changes as a draft. */
  keepLabel?: string;
  /** Says what leaving would discard. */
  discardQuestion?(values: Values): {title: string; message: string};
  onChanged?(values: Values, hasChanges: boolean): void;
  onDiscard?(values: Values): void;
  /** Runs once the values on screen are stored. By default it goes back. */
  onSaved?(): void;
}

interface Props<Values> extends LeaveEvents<Values> {
  /** The values with which nothing would be lost. */
  unchanged: Values | null;
}

/** Asks on each way out of a changed form, and leaves a saved one. */
export function LeaveGuard<Values>({
  unchanged,
  keepLabel,
  ...events
}: Props<Values>) {
  const navigation = useAppNavigation();
  const values = useFormPick((own: Values) => own);
  const {submitSucceeded} = useFormState({
    subscription: {submitSucceeded: true},
  });
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);

  const hasChanges = !dequal(values, unchanged);
  usePreventRemove(hasChanges, ({data}) => setBlockedExit(data.action));

  // iOS reports a refused swipe before it has ended, and a dialog opened then can freeze.
  const isSwipeOff = useRef(false);
  useEffect(() => {
    // Setting an option redraws the navigator, even to the value that it has.
    if (isSwipeOff.current !== hasChanges) {
      isSwipeOff.current = hasChanges;
      navigation.setOptions({gestureEnabled: !hasChanges});
    }
  }, [hasChanges, navigation]);

  const reportChange = useEffectEvent(() =>
    events.onChanged?.(values, hasChanges),
  );
  useEffect(() => reportChange(), [values]);

  const finish = useEffectEvent(() => {
    // What was typed during a slow write is still unsaved, so the form stays.
    if (!hasChanges) {
      (events.onSaved ?? navigation.goBack)();
    }
  });
  useEffect(() => {
    if (submitSucceeded) {
      finish();
    }
  }, [submitSucceeded]);

  if (!blockedExit) {
    return null;
  }
  const onLeave = () => {
    setBlockedExit(null);
    navigation.dispatch(blockedExit);
  };
  const onDiscard = () => {
    events.onDiscard?.(values);
    onLeave();
  };
  return (
    <Dialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      {...events.discardQuestion?.(values)}
      actions={[
        {label: t('common.discard'), isDestructive: true, onPress: onDiscard},
        ...(keepLabel ? [{label: keepLabel, onPress: onLeave}] : []),
      ]}
      cancelLabel={t('common.keepEditing')}
      onCancel={() => setBlockedExit(null)}
    />
  );
}
