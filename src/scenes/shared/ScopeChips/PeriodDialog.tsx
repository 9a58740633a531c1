import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from 'components/Chip';
import {DateTimeInput} from 'components/DateTimeInput';
import {Dialog} from 'components/Dialog';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {
  checkSeason,
  dayOf,
  startOfDay,
  yearsPlayed,
  type PeriodChoice,
  type Season,
} from 'core/stats/scope';
import {addDays} from 'core/time';
import {selectMatches} from 'data/career/selectors';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {periodName} from 'i18n/describeScope';
import {layout} from 'theme/layout';

const USUAL_SEASON_DAYS = 180;

interface Props {
  chosen: PeriodChoice;
  onChoose(period: PeriodChoice): void;
  onClose(): void;
}

function SeasonFields({
  season,
  onChange,
}: {
  season: Season;
  onChange(season: Season): void;
}) {
  const problem = checkSeason(season);
  return (
    <>
      {(['from', 'to'] as const).map(end => (
        <Section key={end} title={t(`scope.${end}`)}>
          <View style={layout.wrap}>
            <DateTimeInput
              isDayOnly
              label={t(`scope.${end}`)}
              value={startOfDay(season[end])}
              isInvalid={problem !== null}
              onChange={instant => onChange({...season, [end]: dayOf(instant)})}
            />
          </View>
        </Section>
      ))}
      <Message isOutcome text={describeProblem(problem ?? undefined)} />
    </>
  );
}

/** One dialog for the periods and the season's dates: iOS cannot swap two at once. */
export function PeriodDialog({chosen, onChoose, onClose}: Props) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const matches = useAppSelector(selectMatches);
  const season = useAppSelector(state => state.preferences.season);
  const [typed, setTyped] = useState<Season | null>(null);

  const pick = (period: PeriodChoice) => {
    onClose();
    onChoose(period);
  };
  const onSetSeason = () => {
    if (typed && !checkSeason(typed)) {
      dispatch(saveChoices({season: typed}));
      pick(typed);
    }
  };
  const periods: PeriodChoice[] = [
    'career',
    'recent',
    ...yearsPlayed(matches),
    ...(season ? [season] : []),
  ];

  return (
    <Dialog
      title={t(typed ? 'scope.season' : 'scope.period')}
      actions={
        typed ? [{label: t('scope.showSeason'), onPress: onSetSeason}] : []
      }
      onCancel={onClose}>
      {typed ? (
        <SeasonFields season={typed} onChange={setTyped} />
      ) : (
        <View style={layout.wrap}>
          {periods.map(period => (
            <Chip
              key={periodName(period)}
              label={periodName(period)}
              isSelected={periodName(period) === periodName(chosen)}
              style={typeof period === 'number' ? styles.year : styles.named}
              onPress={() => pick(period)}
            />
          ))}
          <Chip
            label={t(season ? 'scope.changeSeason' : 'scope.setSeason')}
            style={styles.named}
            onPress={() =>
              setTyped(
                season ?? {
                  from: dayOf(addDays(now, -USUAL_SEASON_DAYS)),
                  to: dayOf(now),
                },
              )
            }
          />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  year: {minWidth: '22%'},
  named: {minWidth: '45%'},
});
