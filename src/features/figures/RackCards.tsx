import sum from 'lodash/sum';
import {BREAK_SHOTS, type Finish} from 'core/matches/rows';
import type {Sequence} from 'core/matches/sequence';
import {bySide, type Side} from 'core/matches/sides';
import {notesFinishes, type RackFigures} from 'core/records/rackFigures';
import {percent} from 'core/stats/rates';
import {t} from 'i18n';
import {percentText} from 'i18n/describeMatch';
import {formatNumber} from 'i18n/numbers';
import {SideBySide} from './SideBySide';

const nameFor = (side: Side, figure: string) =>
  side === 'me' ? figure : t('finishes.theirs', {figure: figure.toLowerCase()});

const share = (name: string, made: number, attempted: number) => ({
  name,
  value: percentText(percent(made, attempted)),
  detail: t('racks.madeOf', {made, attempted}),
});

/** Racks won by who broke, and how each player's breaks came out. */
export const BreakCard = ({
  onBreakOf,
  breakShots,
}: Partial<Pick<Sequence, 'onBreakOf'>> & Pick<RackFigures, 'breakShots'>) => (
  <SideBySide
    title={t('finishes.breakCard')}
    columns={bySide(side => t(`finishes.${side}Breaks`))}
    lines={[
      {
        title: t('finishes.wonTheRack'),
        figures: bySide(side =>
          share(
            t(`racks.${side}OnBreak`),
            onBreakOf?.[side].won ?? 0,
            onBreakOf?.[side].racks ?? 0,
          ),
        ),
      },
      ...BREAK_SHOTS.map(shot => {
        const title = t(`finishes.${shot}Figure`);
        return {
          title,
          figures: bySide(side =>
            share(
              nameFor(side, title),
              breakShots[side][shot],
              sum(Object.values(breakShots[side])),
            ),
          ),
        };
      }),
    ]}
  />
);

interface FinishingProps extends Pick<RackFigures, 'finishes'> {
  kinds: readonly Finish[];
  /** How the player's break-and-runs are named here, and what they are out of. */
  own?: {name?: string; unit?: string};
}

export const FinishingCard = ({finishes, kinds, own}: FinishingProps) => (
  <SideBySide
    title={t('finishes.finishingCard')}
    columns={bySide(side => t(`finishes.${side}Finishes`))}
    lines={kinds.map(finish => {
      const title = t(`finishes.${finish}Figure`);
      return {
        title,
        figures: bySide(side => ({
          name: nameFor(side, title),
          value:
            (side === 'me' && finish === 'breakAndRun') ||
            notesFinishes(finishes)
              ? formatNumber(finishes[side][finish])
              : null,
          ...(side === 'me' && finish === 'breakAndRun' && own),
        })),
      };
    })}
  />
);
