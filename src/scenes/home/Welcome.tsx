import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Figure} from 'components/Figure';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {useStartImport} from 'scenes/import/useStartImport';
import {layout} from 'theme/layout';

const WAYS_IN = [
  ['home.byLogging', 'plus-circle-outline'],
  ['home.byScoring', 'scoreboard-outline'],
  ['home.byImporting', 'file-import-outline'],
] as const;

/** Home before the first match. */
export function Welcome() {
  const onImport = useStartImport();
  return (
    <>
      <Card>
        <Text role="heading" face="title">
          {t('home.emptyTitle')}
        </Text>
        {WAYS_IN.map(([text, icon]) => (
          <View key={text} style={layout.row}>
            <Icon name={icon} color="gold" size={28} />
            <Text style={layout.fill}>{t(text)}</Text>
          </View>
        ))}
        <Chip label={t('importing.title')} onPress={onImport} />
      </Card>
      <Card>
        <Figure variant="line" label={t('home.winRate')} value={null} />
        <Figure variant="line" label={t('home.bestRun')} value={null} />
        <Text face="caption" color="muted">
          {t('home.emptyMessage')}
        </Text>
      </Card>
    </>
  );
}
