import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import type {MatchEntry} from 'core/entry/matchEntry';
import {scoreOf} from 'core/entry/readEntry';
import {draftChanged, draftDiscarded} from 'data/drafts/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {formatDateTime} from 'i18n/dates';
import {disciplineName, joinParts, scoreText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

function describeDraft(draft: MatchEntry) {
  const score = scoreOf(draft);
  return joinParts(
    draft.discipline && disciplineName(draft.discipline),
    draft.opponent?.kind === 'rival' && draft.opponent.name,
    score && scoreText(score),
    formatDateTime(draft.playedAt),
  );
}

/** Not drawn behind the form, whose every tap changes the draft. */
export const DraftBanner = () => (useIsFocused() ? <NewestDraft /> : null);

function NewestDraft() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const drafts = useAppSelector(state => state.drafts);
  const [discarded, setDiscarded] = useState<MatchEntry | null>(null);
  const draft = drafts[drafts.length - 1];

  if (!draft && !discarded) {
    return null;
  }
  return (
    <Revealed>
      {discarded && (
        <Banner>
          <Message tone="info" text={t('home.draftDiscarded')} />
          <Chip
            label={t('common.undo')}
            onPress={() => {
              dispatch(draftChanged(discarded));
              setDiscarded(null);
            }}
          />
        </Banner>
      )}
      {draft && (
        <Banner>
          <View>
            <Text face="label" color="gold">
              {t('home.draftTitle', {count: drafts.length})}
            </Text>
            <Text numberOfLines={3}>{describeDraft(draft)}</Text>
          </View>
          <View style={layout.wrap}>
            <Chip
              label={t('home.resume')}
              color="gold"
              onPress={() =>
                navigation.navigate('MatchForm', {draftId: draft.id})
              }
            />
            <Chip
              label={t('common.discard')}
              onPress={() => {
                setDiscarded(draft);
                dispatch(draftDiscarded(draft.id));
              }}
            />
          </View>
        </Banner>
      )}
    </Revealed>
  );
}
