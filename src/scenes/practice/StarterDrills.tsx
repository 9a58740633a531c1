import {useState} from 'react';
import {View} from 'react-native';
import {Disclosure} from 'components/Disclosure';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {newDrill} from 'core/drills/drill';
import {selectDrills, selectSessions} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
import {freshStamp} from 'data/device/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {layout} from 'theme/layout';

const STARTERS = [
  {key: 'stopShots', unit: 'balls', maxScore: 10},
  {key: 'cornerL', unit: 'balls', maxScore: 15},
  {key: 'ghost', unit: 'points', maxScore: 10},
  {key: 'lineUp', unit: 'points', maxScore: 147},
  {key: 'longBlues', unit: 'balls', maxScore: 20},
] as const;

/** Folded away once the player has a drill of their own, or a score. */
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
  const [isOpened, setOpened] = useState<boolean>();
  const isOpen =
    isOpened ??
    (!hasScores && offered.length + drills.length === starters.length);
  if (offered.length === 0) {
    return null;
  }
  return (
    <View style={layout.stack}>
      <Disclosure
        title={t('drills.title')}
        isOpen={isOpen}
        onToggle={() => setOpened(!isOpen)}
      />
      {isOpen &&
        offered.map(starter => (
          <Row
            key={starter.name}
            title={starter.name}
            label={joinParts(
              t('drills.add', {name: starter.name}),
              starter.description,
            )}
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
  );
}
