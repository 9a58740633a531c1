import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAppNavigation} from 'navigation';

/** Closes a record's screen once the record is deleted, here or further on. */
export function useLeaveWhenGone(record: object | undefined) {
  const navigation = useAppNavigation();
  const isGone = !record;
  // Unlike `useIsFocused`, this does not redraw a screen as it is covered.
  useFocusEffect(
    useCallback(() => {
      if (isGone) {
        navigation.goBack();
      }
    }, [isGone, navigation]),
  );
}
