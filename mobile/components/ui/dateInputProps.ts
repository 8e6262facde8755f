/** Dates are `YYYY-MM-DD` strings. */
export interface DateInputProps {
  label: string;
  value: string | null | undefined;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** Opens on the years, for a date far from today such as a birth. */
  yearFirst?: boolean;
  invalid?: boolean;
}
