export interface DateTimeFieldProps {
  readonly label: string;
  readonly mode: "date" | "time";
  /** `yyyy-MM-dd` or `HH:mm`. An empty string means not set. */
  readonly value: string;
  readonly onChange: (value: string) => void;
}
