import {dequal} from 'dequal';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import * as v from 'valibot';
import {orNull, timeAfter} from 'core/fields';
import {RoutineRunSchema} from 'core/drills/routine';
import {EIGHT_BALL_LEVELS, NINE_BALL_LEVELS} from 'core/matches/skillLevels';
import {SeasonSchema, type Season} from 'core/stats/scope';

/** The choices that change figures or defaults, and so go into a backup. */
const ChoicesSchema = v.object({
  countsSolo: v.optional(v.boolean(), true),
  notesBreaks: v.optional(v.boolean(), false),
  countsPoints: v.optional(v.boolean(), true),
  /** The season that was saved last, and the others. */
  season: orNull(SeasonSchema),
  otherSeasons: v.nullish(v.array(SeasonSchema), () => []),
  eightBallLevel: orNull(v.picklist(EIGHT_BALL_LEVELS)),
  nineBallLevel: orNull(v.picklist(NINE_BALL_LEVELS)),
});

export type Choices = v.InferOutput<typeof ChoicesSchema>;

const CHOICE_NAMES = Object.keys(ChoicesSchema.entries) as (keyof Choices)[];

/** What this phone has seen, which means nothing on another. */
const PhoneNotesSchema = v.object({
  lastBackupAt: orNull(v.number()),
  /** Matches logged up to these times are in a backup, or their reminder was dismissed. */
  backedUpThrough: orNull(v.number()),
  dismissedThrough: orNull(v.number()),
  routineRun: orNull(RoutineRunSchema),
  hasAskedToNotify: v.optional(v.boolean(), false),
});

export type PhoneNotes = v.InferOutput<typeof PhoneNotesSchema>;

export const PreferencesSchema = v.object({
  thisPhone: v.optional(PhoneNotesSchema, {}),
  ...ChoicesSchema.entries,
  /** When each choice was last made. One that never was holds its default. */
  chosenAt: v.optional(
    v.object(v.entriesFromList(CHOICE_NAMES, v.optional(v.number()))),
    () => ({}),
  ),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

export const DEFAULT_PREFERENCES = v.parse(PreferencesSchema, {});

const chosenAt = (preferences: Preferences, name: keyof Choices) =>
  preferences.chosenAt[name] ?? -1;

const withChoice = (
  preferences: Preferences,
  name: keyof Choices,
  from: Choices,
  time: number,
): Preferences => ({
  ...preferences,
  [name]: from[name],
  chosenAt: {...preferences.chosenAt, [name]: time},
});

export const choose = (own: Preferences, made: Partial<Choices>, now: number) =>
  CHOICE_NAMES.filter(name => name in made).reduce(
    (preferences, name) =>
      withChoice(
        preferences,
        name,
        {...own, ...made},
        timeAfter(chosenAt(own, name), now),
      ),
    own,
  );

/** Latest first. */
export const savedSeasons = ({
  season,
  otherSeasons,
}: Pick<Choices, 'season' | 'otherSeasons'>) =>
  orderBy(otherSeasons.concat(season ?? []), ['from', 'to'], ['desc', 'desc']);

/** The choices that save just these seasons. */
export function seasonChoices(seasons: readonly Season[]) {
  const [season = null, ...otherSeasons] = uniqBy(
    seasons,
    ({from, to}) => from + to,
  );
  return {season, otherSeasons};
}

/** Each choice is the one made later, but no season is lost. */
export function mergePreferences(own: Preferences, incoming: Preferences) {
  const later = CHOICE_NAMES.filter(
    name => chosenAt(incoming, name) > chosenAt(own, name),
  ).reduce(
    (preferences, name) =>
      withChoice(preferences, name, incoming, chosenAt(incoming, name)),
    own,
  );
  const all = seasonChoices([own, incoming].flatMap(savedSeasons));
  return dequal(savedSeasons(all), savedSeasons(later))
    ? later
    : {...later, ...all};
}
