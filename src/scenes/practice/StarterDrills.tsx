import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {newDrill} from 'core/drills/drill';
import {selectDrills, selectSessions} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
import {freshStamp} from 'data/device/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {layout} from 'theme/layout';

const STARTERS = [
  {key: 'stopShots', unit: 'balls', maxScore: 10},
  {key: 'cornerL', unit: 'balls', maxScore: 15},
  {key: 'ghost', unit: 'points', maxScore: 10},
  {key: 'lineUp', unit: 'points', maxScore: 147},
  {key: 'longBlues', unit: 'balls', maxScore: 20},
] as const;

/** On offer until the player has a drill of their own, or a score. */
export function StarterDrills() {
  const dispatch = useAppDispatch();
  const drills = useAppSelector(selectDrills).all;
  const hasScores = useAppSelector(state => selectSessions(state).length > 0);
  const starters = STARTERS.map(({key, ...scoring}) => ({
    name: t(`drills.${key}`),
    description: t(`drills.${key}Description`),
    ...scoring,
  }));
  const offered = starters.filter(
    ({name}) => !drills.some(drill => drill.name === name),
  );
  if (
    hasScores ||
    offered.length === 0 ||
    offered.length + drills.length > starters.length
  ) {
    return null;
  }
  return (
    <Section title={t('drills.title')}>
      <View style={layout.stack}>
        {offered.map(starter => (
          <Row
            key={starter.name}
            title={t('drills.add', {name: starter.name})}
            subtitle={starter.description}
            trailing={<Icon name="plus" color="gold" />}
            onPress={() =>
              dispatch(
                saveTo('drills', {
                  ...newDrill(dispatch(freshStamp()).id, drills),
                  ...starter,
                }),
              )
            }
          />
        ))}
      </View>
    </Section>
  );
}
