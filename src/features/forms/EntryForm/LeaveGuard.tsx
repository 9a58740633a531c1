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
  /** Offers a way out that keeps the changes as a draft. */
  keepLabel?: string;
  /** Says what leaving would discard. */
  discardQuestion?(values: Values): {title: string; message: string};
  onDiscard?(): void;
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
  const {submitSucceeded} = useFormState({
    subscription: {submitSucceeded: true},
  });
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);

  const hasChanges = useFormPick((own: Values) => !dequal(own, unchanged));
  const values = useFormPick((own: Values) => blockedExit && own);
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

  if (!blockedExit || !values) {
    return null;
  }
  const onLeave = () => {
    setBlockedExit(null);
    navigation.dispatch(blockedExit);
  };
  const onDiscard = () => {
    events.onDiscard?.();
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
