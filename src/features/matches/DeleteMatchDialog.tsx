import {Dialog} from 'components/Dialog';
import type {Match} from 'core/matches/match';
import {matchDeleted} from 'data/career/slice';
import {commit} from 'data/commit';
import {useAppDispatch} from 'data/hooks';
import {t} from 'i18n';
import {formatDate} from 'i18n/dates';
import {resultText} from 'i18n/describeMatch';
import {useOpponentLabel} from './useOpponentLabel';

interface Props {
  match: Match;
  onClose(): void;
}

export function DeleteMatchDialog({match, onClose}: Props) {
  const dispatch = useAppDispatch();
  const opponentLabel = useOpponentLabel();
  const onDelete = () => {
    onClose();
    dispatch(commit(matchDeleted(match.id)));
  };
  return (
    <Dialog
      title={t('match.deleteTitle')}
      message={t('match.deleteMessage', {
        result: match.forfeit
          ? t(`match.${match.result}ByForfeit`)
          : resultText(match.result, match),
        opponent: opponentLabel(match),
        date: formatDate(match.playedAt),
      })}
      actions={[
        {
          label: t('match.deleteConfirm'),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      onCancel={onClose}
    />
  );
}
