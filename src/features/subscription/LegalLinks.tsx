import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

export function LegalLinks({children}: {children?: ReactNode}) {
  const navigation = useAppNavigation();
  return (
    <View style={layout.wrap}>
      {children}
      {(['terms', 'privacy'] as const).map(page => (
        <Chip
          key={page}
          label={t(`legal.${page}`)}
          onPress={() => navigation.navigate('Legal', {page})}
        />
      ))}
    </View>
  );
}
