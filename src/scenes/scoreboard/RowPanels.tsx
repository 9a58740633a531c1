import {formatOf} from 'core/entry/format';
import {SCORE_OF, TARGET_OF, type Side} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {useEntry} from 'scenes/match-draft/useDraft';
import {Panels} from './Panels';
import type {PanelContent} from './Panels/Panel';

/** What every game's panels show of the match itself. */
export function useMatchPanels() {
  const view = useEntry(entry => {
    const {rules, score, targets, isOver, breaker, onHill} = boardOf(entry);
    const isHandicap = formatOf(entry).kind === 'handicap';
    return {rules, score, targets, isOver, breaker, onHill, isHandicap};
  });
  const {score, targets, isOver} = view;
  function panelOf(side: Side): PanelContent {
    const value = score[SCORE_OF[side]];
    const target = targets?.[TARGET_OF[side]] ?? 0;
    return {
      value,
      caption: view.isHandicap && t('board.needs', {target}),
      alert: view.onHill[side] && t('board.onHill'),
      pill: !isOver && view.breaker === side && t('board.breaking'),
      isDim: isOver && value < target,
    };
  }
  return {rules: view.rules, score, isOver, panelOf};
}

/** A tap on a panel gives its player the rack or frame. */
export function RowPanels({onGive}: {onGive(side: Side): void}) {
  const {rules, score, isOver, panelOf} = useMatchPanels();
  return (
    <Panels
      score={score}
      panelOf={side => ({
        ...panelOf(side),
        hint: !isOver && t(`board.${side}Hint`),
        action: {
          label: t(`board.${side}Rack`, {row: t(`racks.${rules.rowUnit}`)}),
          disabled: isOver,
          onPress: () => onGive(side),
        },
      })}
    />
  );
}
