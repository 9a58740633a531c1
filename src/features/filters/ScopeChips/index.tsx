import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from 'components/Chip';
import type {Scope} from 'core/stats/scope';
import {t} from 'i18n';
import {periodName} from 'i18n/describeScope';
import {colors, spacing} from 'theme';
import {PeriodDialog} from './PeriodDialog';

interface Props {
  scope: Scope;
  onChange(scope: Scope): void;
}

export function ScopeChips({scope, onChange}: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const name = periodName(scope.period);
  return (
    <>
      <Chip
        label={t('scope.periodIs', {period: name})}
        text={name}
        icon="menu-down"
        style={[styles.chip, scope.period !== 'career' && styles.narrowed]}
        onPress={() => setChoosing(true)}
      />
      <Chip
        isQuiet
        label={t('scope.leagueOnly')}
        isSelected={scope.leagueOnly}
        style={styles.chip}
        onPress={() => onChange({...scope, leagueOnly: !scope.leagueOnly})}
      />
      {isChoosing && (
        <PeriodDialog
          chosen={scope.period}
          onChoose={period => onChange({...scope, period})}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {flexGrow: 0, paddingHorizontal: spacing.xs},
  narrowed: {borderColor: colors.red, backgroundColor: colors.red},
});
