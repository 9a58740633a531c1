import {readFormat} from 'core/entry/format';
import {pointsText} from 'core/entry/rowEntry';
import {SCORE_OF} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {snookerTable} from 'core/scoreboard/snookerTable';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {useEntry} from 'scenes/match-draft/useDraft';
import {Panels} from '../Panels';
import {useBoard} from '../useBoard';

/** The points in the frame. A tap on a panel starts a new break for its player. */
export function FramePanels() {
  const {act} = useBoard();
  const {points, shooter, run, score, headStart} = useEntry(entry => ({
    ...snookerTable(entry),
    score: boardOf(entry).score,
    headStart: readFormat(entry).headStart,
  }));
  const breakText = t('match.breakHighlight', {run});
  return (
    <Panels
      score={score}
      detail={joinParts(
        t('snooker.pointsAre', {points: pointsText(points)}),
        run > 0 && breakText,
      )}
      panelOf={side => ({
        value: points[side],
        caption: joinParts(
          t('racks.frameCount', {count: score[SCORE_OF[side]]}),
          headStart?.side === side &&
            t('snooker.start', {points: headStart.points}),
        ),
        pill: side === shooter && (run > 0 ? breakText : t('board.atTable')),
        hint:
          side === shooter
            ? run > 0 && t('snooker.againHint')
            : t(`snooker.${side}Hint`),
        action: {
          label: t(`snooker.${side}Break`),
          disabled: false,
          onPress: () => act({kind: 'visit', side}),
        },
      })}
    />
  );
}
