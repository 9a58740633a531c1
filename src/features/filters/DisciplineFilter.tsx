import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Ball} from 'components/Ball';
import {Chip} from 'components/Chip';
import {Sheet} from 'components/Sheet';
import {DISCIPLINES, RULES, type Discipline} from 'core/matches/disciplines';
import {t} from 'i18n';
import {disciplineName} from 'i18n/describeMatch';
import {spacing} from 'theme';

interface Props {
  chosen: Discipline | null;
  /** Shows the ball alone, in a crowded row. */
  isCompact?: boolean;
  onChoose(discipline: Discipline | null): void;
}

const CHOICES = [null, ...DISCIPLINES];

const nameOf = (choice: Discipline | null) =>
  choice ? disciplineName(choice) : t('disciplines.all');

export function DisciplineFilter({chosen, isCompact, onChoose}: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={t('disciplines.filter', {chosen: nameOf(chosen)})}
        text={isCompact ? '' : nameOf(chosen)}
        icon={chosen ? undefined : 'filter-variant'}
        leading={chosen && <Ball number={RULES[chosen].ball} size={18} />}
        style={styles.opener}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('disciplines.one')}
          snapPoint="70%"
          items={CHOICES}
          keyOf={nameOf}
          renderItem={choice => (
            <Chip
              label={nameOf(choice)}
              leading={choice && <Ball number={RULES[choice].ball} />}
              isSelected={choice === chosen}
              onPress={() => {
                setOpen(false);
                onChoose(choice);
              }}
            />
          )}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: {flexGrow: 0, paddingHorizontal: spacing.sm},
});
