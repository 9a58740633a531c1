import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import type {Draft} from 'core/draft';
import {selectMatch} from 'data/career/selectors';
import {draftDiscarded} from 'data/drafts/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {describeDraft} from 'i18n/describeDraft';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

/** Not drawn behind the form, whose every tap changes a draft. */
export const Drafts = () => (useIsFocused() ? <NewestFirst /> : null);

function NewestFirst() {
  const drafts = useAppSelector(state => state.drafts);
  return (
    drafts.length > 0 && (
      <Revealed>
        {drafts
          .map(draft => <DraftBanner key={draft.id} draft={draft} />)
          .reverse()}
      </Revealed>
    )
  );
}

function DraftBanner({draft}: {draft: Draft}) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const saved = useAppSelector(state => selectMatch(state, draft.id));
  const description = describeDraft(draft.entry);
  return (
    <Banner>
      <View>
        <Text face="label" color="gold">
          {t(saved ? 'home.editDraftTitle' : 'home.draftTitle')}
        </Text>
        <Text numberOfLines={3}>{description}</Text>
      </View>
      <View style={layout.wrap}>
        <Chip
          label={t('home.resume')}
          accessibilityHint={description}
          color="gold"
          onPress={() => navigation.navigate('MatchForm', {draftId: draft.id})}
        />
        <Chip
          label={t('common.discard')}
          accessibilityHint={description}
          onPress={() => dispatch(draftDiscarded(draft))}
        />
      </View>
    </Banner>
  );
}
