import {pointsText} from 'core/entry/rowEntry';
import {NO_POINTS} from 'core/entry/score';
import {SIDES} from 'core/matches/sides';
import {pointsOf} from 'core/matches/timeline';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {useEntry} from 'scenes/match-draft/useDraft';
import {Key, KeyRow} from '../Keys';
import {Panels} from '../Panels';
import {useMatchPanels} from '../RowPanels';
import {useBoard} from '../useBoard';
import {PointsDialog} from './PointsDialog';
import {useGiveRack} from './useGiveRack';

/** A panel adds points to the rack being played, and the key beneath it gives the rack. */
export function PointsPanels() {
  const {open} = useBoard();
  const onGive = useGiveRack();
  const {score, panelOf} = useMatchPanels();
  const {points, canGiveRow} = useEntry(entry => ({
    points: pointsOf(boardOf(entry).current) ?? NO_POINTS,
    canGiveRow: boardOf(entry).canGiveRow,
  }));
  return (
    <>
      <Panels
        score={score}
        detail={t('board.rackPoints', {points: pointsText(points)})}
        panelOf={side => ({
          ...panelOf(side),
          caption: joinParts(
            points[side] > 0 && t('board.inThisRack', {points: points[side]}),
            panelOf(side).caption,
          ),
          hint: t('board.pointsHint'),
          action: {
            label: t(`board.${side}Points`),
            disabled: false,
            onPress: () => open(<PointsDialog side={side} />),
          },
        })}
      />
      <KeyRow>
        {SIDES.map(side => (
          <Key
            key={side}
            label={t(`board.${side}Rack`, {row: t('racks.rack')})}
            look="outlined"
            disabled={!canGiveRow}
            onPress={() => onGive(side)}
          />
        ))}
      </KeyRow>
    </>
  );
}
