import {memo} from 'react';
import {SwipeToDelete} from 'components/SwipeToDelete';
import type {Match} from 'core/matches/match';
import {MatchRow} from 'features/matches/MatchRow';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';

interface Props {
  match: Match;
  onAskDelete(match: Match): void;
}

/** A full swipe asks to delete; so does a screen reader's action. */
export const SwipeableMatch = memo(({match, onAskDelete}: Props) => {
  const navigation = useAppNavigation();
  return (
    <SwipeToDelete onDelete={() => onAskDelete(match)}>
      {wasDragged => (
        <MatchRow
          match={match}
          accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
          onAccessibilityAction={() => onAskDelete(match)}
          onPress={() =>
            !wasDragged() && navigation.navigate('MatchDetail', {id: match.id})
          }
        />
      )}
    </SwipeToDelete>
  );
});
