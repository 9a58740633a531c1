import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from 'components/Chip';
import {DateTimeInput} from 'components/DateTimeInput';
import {Dialog} from 'components/Dialog';
import {IconButton} from 'components/IconButton';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {seasonChoices} from 'core/preferences';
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
import {selectSeasons} from 'data/figures/selectors';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {periodName, seasonDates} from 'i18n/describeScope';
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
  const seasons = useAppSelector(selectSeasons);
  const [typed, setTyped] = useState<Season | null>(null);
  const [doomed, setDoomed] = useState<Season | null>(null);

  const pick = (period: PeriodChoice) => {
    onClose();
    onChoose(period);
  };
  const onSetSeason = () => {
    if (typed && !checkSeason(typed)) {
      dispatch(saveChoices(seasonChoices([typed, ...seasons])));
      pick(typed);
    }
  };
  if (doomed) {
    const onDelete = () => {
      dispatch(
        saveChoices(seasonChoices(seasons.filter(other => other !== doomed))),
      );
      setDoomed(null);
    };
    return (
      <Dialog
        title={t('scope.deleteTitle')}
        message={t('scope.deleteMessage', seasonDates(doomed))}
        actions={[
          {
            label: t('scope.deleteConfirm'),
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
        onCancel={() => setDoomed(null)}
      />
    );
  }
  const periods: PeriodChoice[] = ['career', 'recent', ...yearsPlayed(matches)];

  const chipOf = (period: PeriodChoice) => (
    <Chip
      key={periodName(period)}
      label={periodName(period)}
      isSelected={periodName(period) === periodName(chosen)}
      style={typeof period === 'number' ? styles.year : styles.named}
      onPress={() => pick(period)}
    />
  );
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
          {periods.map(chipOf)}
          {seasons.map(season => (
            <View key={periodName(season)} style={styles.season}>
              {chipOf(season)}
              <IconButton
                label={t('scope.deleteSeason', seasonDates(season))}
                icon="trash-can-outline"
                color="muted"
                onPress={() => setDoomed(season)}
              />
            </View>
          ))}
          <Chip
            label={t('scope.setSeason')}
            icon="plus"
            style={styles.named}
            onPress={() =>
              setTyped({
                from: dayOf(addDays(now, -USUAL_SEASON_DAYS)),
                to: dayOf(now),
              })
            }
          />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  year: {minWidth: '22%'},
  named: {minWidth: '45%', flexShrink: 1},
  season: {flexDirection: 'row', width: '100%'},
});
