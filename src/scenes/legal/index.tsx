import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';

export function LegalScene({navigation, route}: SceneProps<'Legal'>) {
  const {page} = route.params;
  return (
    <Screen title={t(`legal.${page}`)} onBack={navigation.goBack}>
      <ScrollArea isReadOnly>
        <Text face="prose">{t(`legal.${page}Text`)}</Text>
      </ScrollArea>
    </Screen>
  );
}
