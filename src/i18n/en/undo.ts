// Each follows the word "Undo".
export const undo = {
  giveRow: '%{row} to %{player}',
  correction: 'change to %{row}',
  addPoints: {
    one: '1 point to %{player}',
    other: '%{count} points to %{player}',
  },
  takePoints: {
    one: '1 point from %{player}',
    other: '%{count} points from %{player}',
  },
  run: 'run of %{amount}',
  ownBreak: 'break of %{amount}',
  wholeBreak: 'break of %{amount}',
  ballsLeft: '%{amount} balls left',
  visit: 'new break for %{player}',
  foulPoints: 'foul of %{amount} by %{player}',
  endFrame: 'end of %{row}',
  firstBreaker: 'first break',
  breakOrder: 'break order',
  reds: 'count of reds',
  ballsOnTable: 'count of balls',
  handBack: 'second break',
  opponent: 'change of opponent',
  score: 'change of score',
  details: 'change in Details',
};
