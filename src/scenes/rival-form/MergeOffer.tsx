import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Dialog} from 'components/Dialog';
import {Message} from 'components/Message';
import {joinedRival} from 'core/career';
import {
  checkRival,
  MAX_RIVAL_NOTES,
  type Opponent,
  type RivalEntry,
} from 'core/rivals/opponent';
import {mergeRivalInto} from 'data/career/thunks';
import {useAppDispatch} from 'data/hooks';
import {t} from 'i18n';
import {layout} from 'theme/layout';

interface Props {
  /** The rival being renamed, with the notes as typed and the name as saved. */
  from: RivalEntry;
  into: Opponent;
}

export function MergeOffer({from, into}: Props) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const names = {from: from.name, into: into.name};
  const isTooLong = Boolean(checkRival(joinedRival(from, into), []).notes);
  return (
    <View style={layout.stack}>
      <Chip
        label={t('rivals.mergeWith', names)}
        icon="call-merge"
        color="gold"
        disabled={isTooLong}
        onPress={() => setAsking(true)}
      />
      {isTooLong && (
        <Message
          tone="warning"
          text={t('rivals.mergeTooLong', {max: MAX_RIVAL_NOTES})}
        />
      )}
      {isAsking && (
        <Dialog
          title={t('rivals.mergeTitle', names)}
          message={t('rivals.mergeMessage', names)}
          actions={[
            {
              label: t('rivals.mergeConfirm'),
              onPress: () => dispatch(mergeRivalInto(from, into)),
            },
          ]}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}
