import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import {useNavigation} from '@react-navigation/native';
import type {Prefilled} from 'core/draft';
import type {SheetFile} from 'core/import/sheet';
import type {Discipline} from 'core/matches/disciplines';
import type {Group} from 'core/stats/breakdown';

export type Routes = {
  Tabs: undefined;
  /** Edits `matchId`, resumes `draftId`, or starts a match from `prefilled`. */
  MatchForm: {
    matchId?: string;
    draftId?: string;
    prefilled?: Prefilled;
  };
  MatchDetail: {id: string; isJustLogged?: boolean};
  MatchGroup: {group: Group};
  Records: undefined;
  Breaks: {discipline: Discipline; least: number};
  RivalDetail: {id: string};
  RivalForm: {id?: string; startsInNotes?: boolean};
  DrillDetail: {id: string};
  DrillForm: {id?: string};
  SessionForm: {drillId: string; sessionId?: string};
  Routine: undefined;
  EventForm: {id?: string};
  Import: {file: SheetFile};
  Paywall: undefined;
  Settings: undefined;
  Legal: {page: 'terms' | 'privacy'};
};

export type SceneProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
