import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Section} from 'components/Section';
import type {Action} from 'core/draft/actions';
import type {DisciplineRules} from 'core/matches/disciplines';
import {checkFinisher} from 'core/matches/impossible';
import {
  BREAK_SHOTS,
  TURN_ENDS,
  type Rack,
  type Row,
  type Turn,
} from 'core/matches/rows';
import {SIDES, type Side} from 'core/matches/sides';
import {t} from 'i18n';
import {rowPlace} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {useOpenDraft} from './useDraft';

export const COUNTER_ICONS = {
  safetyMade: 'check-bold',
  safetyMissed: 'close-thick',
  foul: undefined,
} as const;

/** A row's choices are the same in the form and in the scoreboard's sheet. */
export interface RowProps<Kind = Row> {
  index: number;
  row: Kind;
  rules: DisciplineRules;
  breaker: Side | null;
  isSolo: boolean;
}

/** "Dry in rack 2" */
const labelIn = ({rules, index}: RowProps<unknown>, text: string) =>
  t('racks.inRow', {text, row: rowPlace(rules, index)});

/** Gives or takes the player's own break-and-run. */
export const starAction = (index: number, {breakAndRun}: Row): Action => ({
  kind: 'finish',
  index,
  side: 'me',
  finish: breakAndRun ? null : 'breakAndRun',
});

function FinishChoice(props: RowProps<Rack>) {
  const {index, row, rules, breaker, isSolo} = props;
  const {act} = useOpenDraft();
  return (
    <Section title={t('racks.howItEnded')}>
      <View style={layout.wrap}>
        {SIDES.flatMap(side =>
          rules.finishes.map(finish => {
            const isChosen = row.finish === finish && row.winner === side;
            const text = t(`finishes.${side}_${finish}`);
            return (
              (isChosen || !checkFinisher(finish, side, breaker, isSolo)) && (
                <Chip
                  key={text}
                  label={labelIn(props, text)}
                  text={text}
                  face="boardLabel"
                  fill={side === 'me' ? 'gold' : 'red'}
                  isSelected={isChosen}
                  onPress={() =>
                    act({
                      kind: 'finish',
                      index,
                      side,
                      finish: isChosen ? null : finish,
                    })
                  }
                />
              )
            );
          }),
        )}
      </View>
    </Section>
  );
}

function BreakShotChoice(props: RowProps<Rack>) {
  const {index, row} = props;
  const {act} = useOpenDraft();
  return (
    <Section title={t('racks.breakShot')}>
      <View style={layout.wrap}>
        {BREAK_SHOTS.map(shot => (
          <Chip
            key={shot}
            label={labelIn(props, t(`finishes.${shot}`))}
            text={t(`finishes.${shot}`)}
            face="boardLabel"
            isSelected={shot === row.breakShot}
            onPress={() =>
              act({
                kind: 'breakShot',
                index,
                shot: shot === row.breakShot ? null : shot,
              })
            }
          />
        ))}
      </View>
    </Section>
  );
}

export const RackChoices = (props: RowProps<Rack>) => (
  <>
    <FinishChoice {...props} />
    {props.rules.hasOpenBreak && <BreakShotChoice {...props} />}
  </>
);

interface TurnProps extends RowProps {
  /** Among the opponent's turns in the row; null is the player's own. */
  place: number | null;
  turn: Turn;
}

/** How a turn that was scored at the table ended. */
export function TurnEndChoice({place, turn, ...props}: TurnProps) {
  const {act} = useOpenDraft();
  const {index} = props;
  const ends = TURN_ENDS.filter(
    end =>
      end !== 'illegalBreak' ||
      (index === 0 && turn.run === 0) ||
      turn.end === end,
  );
  return (
    <View style={layout.wrap}>
      {ends.map(end => (
        <Chip
          key={end}
          label={labelIn(
            props,
            t(place === null ? 'straight.meEnd' : 'straight.opponentEnd', {
              end: t(`straight.${end}`),
            }),
          )}
          text={t(`straight.${end}`)}
          face="boardLabel"
          isSelected={end === turn.end}
          onPress={() =>
            act({kind: 'mendTurn', index, place, turn: {...turn, end}})
          }
        />
      ))}
    </View>
  );
}
