import {Text} from 'components/Text';
import {cleanLine} from 'core/input/text';
import type {Opponent} from 'core/rivals/opponent';
import {selectHeadToHead} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {joinParts, recordText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';

/** One line on the chosen rival. It shares the heading's, so nothing moves when it appears. */
export function Scouting({rival}: {rival: Opponent}) {
  const record = useAppSelector(state =>
    recordText(selectHeadToHead(state, rival.id)),
  );
  return (
    <Text face="gridLabel" color="gold" numberOfLines={1} style={layout.shrink}>
      {joinParts(`${t('rivals.headToHead')} ${record}`, cleanLine(rival.notes))}
    </Text>
  );
}
