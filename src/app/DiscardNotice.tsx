import {View} from 'react-native';
import {Announcement} from 'components/Announcement';
import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {draftChanged} from 'data/drafts/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';
import {layout} from 'theme/layout';

/** Offers a discarded draft back, on whichever screen the player lands. */
export function DiscardNotice() {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.discardedDraft);
  return (
    draft && (
      <Banner isAboveScreens>
        <View style={layout.row}>
          <Text face="boardLabel" numberOfLines={2} style={layout.fill}>
            {t('home.draftDiscarded', {match: describeDraft(draft.entry)})}
          </Text>
          <Announcement text={t('home.canUndoDiscard')} />
          <View>
            <Chip
              label={t('common.undo')}
              color="gold"
              onPress={() => dispatch(draftChanged(draft))}
            />
          </View>
        </View>
      </Banner>
    )
  );
}
