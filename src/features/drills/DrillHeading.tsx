import {View} from 'react-native';
import {Text} from 'components/Text';
import type {Drill} from 'core/drills/drill';
import {t} from 'i18n';
import {scoringText} from 'i18n/describeDrill';
import {joinParts} from 'i18n/describeMatch';

export function DrillHeading({drill}: {drill: Drill}) {
  return (
    <>
      <View>
        <Text role="heading" face="figure">
          {drill.name}
        </Text>
        <Text color="muted">
          {joinParts(
            scoringText(drill),
            drill.archived && t('practice.archived'),
          )}
        </Text>
      </View>
      {drill.description !== '' && <Text>{drill.description}</Text>}
    </>
  );
}
