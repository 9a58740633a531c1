import type {Match} from 'core/matches/match';
import {longestOf} from 'core/matches/rows';
import {timelineOf} from 'core/matches/timeline';
import {allItems, type Paged} from 'core/paging';
import {runningTally} from 'core/paging/runningTally';
import {overviewTally} from 'core/stats/overview';
import {recentForm} from 'core/stats/trends';
import {framePoints, NO_FRAME_POINTS} from './frameFigures';
import {countRackFigures, noRackFigures} from './rackFigures';

/** One rival's matches, newest first, and their figures. */
export function rivalry(pages: Paged<Match>, opponentId: string) {
  const matches = allItems(
    pages.map(page => page.filter(match => match.opponentId === opponentId)),
  );
  const logged = matches.filter(match => match.racks.length > 0);
  const rows = logged.flatMap(match => match.racks);
  return {
    overview: runningTally(overviewTally)([matches]),
    recentForm: recentForm([matches]),
    hasRacks: rows.some(row => row.kind === 'rack'),
    rackFigures: logged
      .map(timelineOf)
      .reduce(countRackFigures, noRackFigures()),
    framePoints: logged.reduce(
      (sum, match) => framePoints(match, sum),
      NO_FRAME_POINTS,
    ),
    theirBestBreak: longestOf(
      rows.map(row => (row.kind === 'frame' ? row.opponentRun : 0)),
    ),
    matches: [...matches].reverse(),
  };
}
