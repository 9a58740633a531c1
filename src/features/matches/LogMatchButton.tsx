import {MainButton} from 'components/MainButton';
import {t} from 'i18n';
import {useAppNavigation, type Routes} from 'navigation';

export function LogMatchButton({
  prefilled,
}: Pick<Routes['MatchForm'], 'prefilled'>) {
  const navigation = useAppNavigation();
  return (
    <MainButton
      label={t('match.log')}
      icon="plus"
      onPress={() => navigation.navigate('MatchForm', {prefilled})}
    />
  );
}
