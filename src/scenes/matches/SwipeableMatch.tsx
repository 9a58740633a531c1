import {memo, useEffect, useRef} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Match} from 'core/matches/match';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';
import {MatchRow} from 'scenes/shared/MatchRow';
import {styles} from './styles';

interface Props {
  match: Match;
  onAskDelete(match: Match): void;
}

const renderDelete = () => (
  <View aria-hidden style={styles.deleteAction}>
    <Icon name="trash-can-outline" />
    <Text face="badge">{t('common.delete')}</Text>
  </View>
);

/** A full swipe asks to delete; so does a screen reader's action. */
export const SwipeableMatch = memo(({match, onAskDelete}: Props) => {
  const navigation = useAppNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser reports the end of a drag as a click too.
  const isDragged = useRef(false);
  // The list recycles rows, and a row must not arrive half open.
  useEffect(() => {
    swipeable.current?.reset();
    isDragged.current = false;
  }, [match.id]);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={() => (isDragged.current = true)}
      onSwipeableClose={() => (isDragged.current = false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onAskDelete(match);
      }}>
      <MatchRow
        match={match}
        accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
        onAccessibilityAction={() => onAskDelete(match)}
        onPress={() => {
          if (!isDragged.current) {
            navigation.navigate('MatchDetail', {id: match.id});
          }
          isDragged.current = false;
        }}
      />
    </Swipeable>
  );
});
