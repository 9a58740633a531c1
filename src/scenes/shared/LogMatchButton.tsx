import {MainButton} from 'components/MainButton';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';

export function LogMatchButton() {
  const navigation = useAppNavigation();
  return (
    <MainButton
      label={t('match.log')}
      icon="plus"
      onPress={() => navigation.navigate('MatchForm', {})}
    />
  );
}
