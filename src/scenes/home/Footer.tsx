import {SideButton} from 'components/SideButton';
import {LogMatchButton} from 'features/matches/LogMatchButton';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';

export function Footer() {
  const navigation = useAppNavigation();
  return (
    <>
      <SideButton
        label={t('board.open')}
        onPress={() =>
          navigation.navigate('MatchForm', {prefilled: {view: 'setUp'}})
        }
      />
      <LogMatchButton />
    </>
  );
}
