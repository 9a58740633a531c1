import moment from 'moment';
import {useState, type CSSProperties} from 'react';
import {colors, MIN_TARGET, radii, spacing} from 'theme';
import {textSize} from 'theme/textScale';
import type {DateTimeInputProps} from './props';

const DAY = {type: 'date', format: 'YYYY-MM-DD', max: '9999-12-31'};
const MINUTE = {
  type: 'datetime-local',
  format: 'YYYY-MM-DDTHH:mm',
  max: '9999-12-31T23:59',
};

export function DateTimeInput({
  label,
  value,
  isDayOnly,
  isInvalid,
  onChange,
}: DateTimeInputProps) {
  const {type, format, max} = isDayOnly ? DAY : MINUTE;
  // A half-typed date is no date, so it lives here until the field is left.
  const [typed, setTyped] = useState<string | null>(null);
  const onType = (text: string) => {
    const date = moment(text, format, true);
    setTyped(date.isValid() ? null : text);
    if (date.isValid()) {
      onChange(date.valueOf());
    }
  };
  return (
    <input
      type={type}
      aria-label={label}
      aria-invalid={isInvalid || undefined}
      max={max}
      value={typed ?? moment(value).format(format)}
      onChange={event => onType(event.target.value)}
      onBlur={() => setTyped(null)}
      style={{
        ...style,
        borderColor: isInvalid ? colors.redText : colors.outline,
      }}
    />
  );
}

const style: CSSProperties = {
  flexGrow: 3,
  boxSizing: 'border-box',
  maxWidth: '100%',
  minHeight: MIN_TARGET,
  padding: `0 ${spacing.sm}px`,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.md,
  background: colors.sunken,
  color: colors.text,
  fontFamily: 'inherit',
  fontSize: textSize(14, 1.4),
  fontWeight: 700,
};
