export interface DateTimeInputProps {
  label: string;
  value: number;
  isInvalid?: boolean;
  onChange(instant: number): void;
}
