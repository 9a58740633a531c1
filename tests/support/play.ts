// Adds to a seeded match what scoring it live would have noted.

/** With breaks, and some or all winners. */
function withWinners(random, match) {
  const sides = [
    ...Array(match.myScore).fill('me'),
    ...Array(match.oppScore).fill('opponent'),
  ];
  const isInnings = match.discipline === 'straight_pool';
  const last = match.result === 'win' ? sides.shift() : sides.pop();
  const winners = sides
    .map(side => [random.next(), side])
    .sort(([a], [b]) => a - b)
    .map(([, side]) => side);
  winners.push(last);
  const known = random.pick([0, 0.7, 1, 1]);
  return {
    ...match,
    inPoints: match.discipline.endsWith('_ball') && random.chance(0.1),
    innings: isInnings && random.chance(0.7) ? 3 + random.below(30) : null,
    breaks: random.chance(0.8)
      ? {
          order: random.pick(['alternate', 'winner', 'loser']),
          first: random.pick(['me', 'opponent']),
        }
      : null,
    racks: match.racks.map((rack, index) => ({
      ...rack,
      breakAndRun: rack.breakAndRun && winners[index] === 'me',
      winner: !isInnings && random.chance(known) ? winners[index] : null,
    })),
  };
}

/** `total` in `count` parts, each as even as can be. */
const shareOf = (total, count, index) => Math.floor((total + index) / count);

/** Finishes take no notice of who broke, so some racks hold the impossible. */
function withRackPlay(random, match) {
  const {discipline, racks, myScore, oppScore} = match;
  const hasOpenBreak = discipline.endsWith('_ball');
  const notesBreaks = hasOpenBreak && random.chance(0.5);
  const hasPoints = match.inPoints && random.chance(0.7);
  const level = () => 2 + random.below(6);
  function playRack(rack, index) {
    const winner = rack.breakAndRun ? 'me' : rack.winner;
    const finishes = [
      winner === 'opponent' ? 'breakAndRun' : null,
      ...(hasOpenBreak ? ['tableRun', 'goldenBreak'] : []),
    ];
    const other = winner && random.chance(0.25) ? random.pick(finishes) : null;
    const finish = rack.breakAndRun ? 'breakAndRun' : other;
    const shots =
      finish && finish !== 'tableRun' ? ['made'] : ['made', 'dry', 'foul'];
    return {
      ...rack,
      winner,
      finish,
      breakShot:
        notesBreaks || finish === 'goldenBreak' ? random.pick(shots) : null,
      points: hasPoints
        ? {
            me: shareOf(myScore, racks.length, index),
            opponent: shareOf(oppScore, racks.length, racks.length - 1 - index),
          }
        : null,
    };
  }
  return {
    ...match,
    skillLevels:
      match.handicap && ['eight_ball', 'nine_ball'].includes(discipline)
        ? {me: level(), opponent: level()}
        : null,
    racks: racks.map(playRack),
  };
}

function withFramePlay(random, match) {
  const hasPoints = random.chance(0.7);
  const headStart = random.chance(0.3)
    ? {side: random.pick(['me', 'opponent']), points: random.pick([7, 14, 21])}
    : null;
  function playFrame(frame) {
    const {highRun, winner} = frame;
    const runs = [random.below(Math.min(highRun, 25)), highRun].filter(Boolean);
    if (!hasPoints || !winner) {
      return {...frame, points: null, runs, opponentRun: 0};
    }
    const opponentRun = random.below(50);
    const points = {
      me: runs.reduce((sum, run) => sum + run, 0),
      opponent: opponentRun,
    };
    if (headStart) {
      points[headStart.side] += headStart.points;
    }
    points[winner] = Math.max(points.me, points.opponent) + 1 + random.below(9);
    return {...frame, points, runs, opponentRun};
  }
  return {...match, headStart, racks: match.racks.map(playFrame)};
}

/** Half are scored at the table, where both sides' turns add up to the score. */
function withInningPlay(random, match) {
  if (match.forfeit || random.chance(0.5)) {
    return {
      ...match,
      racks: match.racks.map(row => ({...row, opponentTurns: [], end: null})),
    };
  }
  const innings = 4 + random.below(20);
  const theirRun = index => shareOf(match.oppScore, innings, index);
  const racks = Array.from({length: innings}, (_, index) => {
    // A foul costs a point. None follows another, so there is no third.
    const ends = index % 2 ? ['miss', 'safety'] : ['miss', 'safety', 'foul'];
    const end = index < innings - 1 ? random.pick(ends) : null;
    return {
      breakAndRun: false,
      highRun: shareOf(match.myScore, innings, index) + Number(end === 'foul'),
      safetiesAttempted: Number(end === 'safety'),
      safetiesSuccessful: Number(end === 'safety' && theirRun(index + 1) === 0),
      fouls: Number(end === 'foul'),
      winner: null,
      opponentTurns: [{run: theirRun(index), end: 'miss'}],
      end,
    };
  });
  return {...match, innings, racks};
}

const ROW_PLAY = {snooker: withFramePlay, straight_pool: withInningPlay};

/** The same match as scored live or in points, with all that a file of that version can say of it. */
export function withPlay(random, match, version = 2) {
  const played = withWinners(random, match);
  return version < 3
    ? played
    : (ROW_PLAY[match.discipline] ?? withRackPlay)(random, {
        ...played,
        skillLevels: null,
        headStart: null,
        totals: null,
      });
}
