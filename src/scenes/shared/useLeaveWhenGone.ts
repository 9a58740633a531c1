import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppNavigation} from 'navigation';

/** Closes a record's screen once the record is deleted, here or further on. */
export function useLeaveWhenGone(record: object | undefined) {
  const navigation = useAppNavigation();
  const mustLeave = useIsFocused() && !record;
  useEffect(() => {
    if (mustLeave) {
      navigation.goBack();
    }
  }, [mustLeave, navigation]);
}
