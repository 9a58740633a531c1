export const drills = {
  title: 'Well-known drills',
  add: 'Add %{name}',
  stopShots: 'Stop shots',
  stopShotsDescription:
    'Pool. Pot 10 straight balls. Count each one where the cue ball stops dead.',
  cornerL: 'The L',
  cornerLDescription:
    'Pool. Set 15 balls in an L around a corner pocket. Pot them in order, and stop at a miss.',
  ghost: 'Play the ghost',
  ghostDescription:
    'Pool. Break 10 racks, with ball in hand after each break. A run-out scores a point.',
  lineUp: 'The line-up',
  lineUpDescription:
    'Snooker. Put the reds in a line with the spots, and the colours on them. Score your break.',
  longBlues: 'Long blues',
  longBluesDescription:
    'Snooker. Pot the blue off its spot from the baulk line, 10 times to each corner.',
};
