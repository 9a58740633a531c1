import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {Chip} from 'components/Chip';
import {t} from 'i18n';
import {formatDate, formatTime} from 'i18n/dates';
import {colors} from 'theme';
import type {DateTimeInputProps} from './props';

// Hermes keeps the zone that it started in, so the picker must too, or they disagree.
const ZONE_AT_LAUNCH = getTimeZone();

export function DateTimeInput({
  label,
  value,
  isDayOnly,
  onChange,
}: DateTimeInputProps) {
  const picker = {
    value: new Date(value),
    timeZoneName: ZONE_AT_LAUNCH,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        mode={isDayOnly ? 'date' : 'datetime'}
        display="compact"
        themeVariant="dark"
        accentColor={colors.redText}
      />
    );
  }
  // Android has no picker for both at once.
  return (
    <>
      <Chip
        label={`${isDayOnly ? label : t('common.date')}: ${formatDate(value)}`}
        text={formatDate(value)}
        onPress={() => DateTimePickerAndroid.open({...picker, mode: 'date'})}
      />
      {!isDayOnly && (
        <Chip
          label={t('common.timeIs', {time: formatTime(value)})}
          text={formatTime(value)}
          onPress={() => DateTimePickerAndroid.open({...picker, mode: 'time'})}
        />
      )}
    </>
  );
}
