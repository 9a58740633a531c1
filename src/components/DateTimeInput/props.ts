export interface DateTimeInputProps {
  label: string;
  value: number;
  isDayOnly?: boolean;
  isInvalid?: boolean;
  onChange(instant: number): void;
}
