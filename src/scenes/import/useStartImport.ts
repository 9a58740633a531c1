import {useAppDispatch} from 'data/hooks';
import {pickSheet} from 'data/transfer/importThunks';
import {useAppNavigation} from 'navigation';

export function useStartImport() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async () => {
    const file = await dispatch(pickSheet());
    if (file) {
      navigation.navigate('Import', {file});
    }
  };
}
