import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Text} from 'components/Text';
import type {Additions} from 'core/import/additions';
import type {RowFault} from 'core/import/readRow';
import {resultsOf} from 'core/stats/rates';
import {selectRivalNames} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import type {ImportPreview} from 'data/transfer/importThunks';
import {t} from 'i18n';
import {formatDate} from 'i18n/dates';
import {quoted} from 'i18n/describeBackup';
import {fieldName} from 'i18n/describeDifference';
import {
  createOpponentLabel,
  disciplineName,
  highlightText,
  joinParts,
  resultText,
  scoreMarks,
  tallyText,
} from 'i18n/describeMatch';
import {describeProblem} from 'i18n/describeProblem';

const MATCHES_SHOWN = 3;
const CAUSES_PER_PAGE = 50;

const causeOf = (fault: RowFault) =>
  fault.code === 'invalid'
    ? `${fieldName(fault.field.split('/').pop()!)}: ${describeProblem(fault.problem)}`
    : t(`importing.${fault.code}`, {cell: quoted(fault.cell ?? '')});

function FirstMatches({matches, opponents}: Additions) {
  const known = useAppSelector(selectRivalNames);
  const [labelOf, results] = useMemo(() => {
    const names = new Map<string | null, string>(known);
    opponents.forEach(({id, name}) => names.set(id, name));
    return [createOpponentLabel(names), resultsOf(matches)] as const;
  }, [known, matches, opponents]);
  return (
    <Card title={t('importing.preview')}>
      <Text color="gold">
        {joinParts(
          tallyText(results),
          t('importing.newRivals', {count: opponents.length}),
        )}
      </Text>
      {matches.slice(0, MATCHES_SHOWN).map(match => (
        <View key={match.id}>
          <Text face="label">
            {`${resultText(match.result, match)} ${t('match.against', {opponent: labelOf(match)})}`}
          </Text>
          <Text face="caption" color="muted">
            {joinParts(
              formatDate(match.playedAt),
              disciplineName(match.discipline),
              scoreMarks(match),
              highlightText(match),
              match.venue,
            )}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function Preview({
  added,
  answers,
  matches,
  leftOut,
  othersRows,
}: ImportPreview) {
  const [shown, setShown] = useState(CAUSES_PER_PAGE);
  const known = matches.length - added.matches.length;
  return (
    <>
      {added.matches.length > 0 && <FirstMatches {...added} />}
      {answers.isExport && (
        <Message tone="info" text={t('importing.backupHoldsMore')} />
      )}
      {matches.length === 0 && <Message text={t('importing.noneRead')} />}
      {known > 0 && (
        <Message
          tone="info"
          text={t('importing.alreadyHere', {count: known})}
        />
      )}
      {othersRows > 0 && (
        <Message
          tone="info"
          text={t('importing.othersRows', {count: othersRows})}
        />
      )}
      {leftOut.length > 0 && (
        <Message
          tone="warning"
          text={t('importing.leftOut', {count: leftOut.length})}
          hint={leftOut
            .slice(0, shown)
            .map(({number, fault}) =>
              t('importing.row', {number, cause: causeOf(fault)}),
            )
            .join('\n')}
        />
      )}
      {leftOut.length > shown && (
        <Chip
          label={t('backup.showMore', {count: leftOut.length - shown})}
          onPress={() => setShown(shown + CAUSES_PER_PAGE)}
        />
      )}
    </>
  );
}
