import {View} from 'react-native';
import {cardStyles} from 'components/Card';
import {Chip} from 'components/Chip';
import {MainButton} from 'components/MainButton';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {drillScoreText, progressText} from 'i18n/describeDrill';
import {joinParts} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';
import type {RoutineView} from './useRoutine';

/** Each score beside the last and the best before it. */
export function Summary({routine, step, scoresOf, onGoTo}: RoutineView) {
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('practice.routineDone')}
      onBack={navigation.goBack}
      footer={
        <MainButton label={t('common.done')} onPress={navigation.goBack} />
      }>
      <ScrollArea>
        {routine.map(drill => {
          const {own, earlier} = scoresOf(drill.id);
          const score = own
            ? drillScoreText(drill, own.score)
            : t('practice.skipped');
          const isBest = own && earlier && own.score > earlier.best;
          const before = joinParts(
            isBest && t('practice.newBest'),
            earlier && progressText(drill, earlier),
          );
          return (
            <View
              key={drill.id}
              accessible
              role="group"
              aria-label={`${drill.name}: ${joinParts(score, before)}`}
              style={cardStyles.card}>
              <View style={layout.spread}>
                <Text face="strong" style={layout.shrink}>
                  {drill.name}
                </Text>
                <Text
                  face="title"
                  color={isBest ? 'gold' : own ? 'text' : 'muted'}>
                  {score}
                </Text>
              </View>
              {before !== '' && (
                <Text face="caption" color="muted">
                  {before}
                </Text>
              )}
            </View>
          );
        })}
        <Chip
          label={t('practice.previous')}
          icon="skip-previous"
          onPress={() => onGoTo(step - 1)}
        />
      </ScrollArea>
    </Screen>
  );
}
