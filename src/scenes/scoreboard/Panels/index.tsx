import {dequal} from 'dequal';
import {memo, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Announcement} from 'components/Announcement';
import type {Score} from 'core/matches/match';
import {bySide, SIDES, type Side} from 'core/matches/sides';
import {t} from 'i18n';
import {joinParts, scoreText} from 'i18n/describeMatch';
import {useOpponent} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {Panel, type PanelContent} from './Panel';
import {styles} from './styles';

interface Props {
  score: Score;
  /** A second figure, such as the points in the frame being played. */
  detail?: string;
  panelOf(side: Side): PanelContent;
}

// Most taps change only one side.
const SidePanel = memo(Panel, dequal);

export function Panels({score, detail, panelOf}: Props) {
  const players = {me: t('match.you'), opponent: useOpponent().name};
  const panels = bySide(panelOf);
  const latest = useRef(panels);
  useLayoutEffect(() => {
    latest.current = panels;
  });
  const [presses] = useState(() =>
    bySide(side => () => latest.current[side].action?.onPress()),
  );
  const digits = Math.max(
    ...SIDES.map(side => String(panels[side].value).length),
  );
  return (
    <View
      role="group"
      aria-label={t('board.scoreIs', {score: scoreText(score)})}
      style={layout.fill}>
      <View
        role={detail ? 'group' : undefined}
        aria-label={detail}
        style={styles.panels}>
        {SIDES.map(side => (
          <SidePanel
            key={side}
            {...panels[side]}
            action={
              panels[side].action && {
                ...panels[side].action,
                onPress: presses[side],
              }
            }
            player={players[side]}
            digits={digits}
          />
        ))}
      </View>
      <Announcement
        text={joinParts(
          detail,
          t('board.announcement', {...score, opponent: players.opponent}),
        )}
      />
    </View>
  );
}
