export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
  /** A second line, which only a ChoiceSheet shows. */
  readonly subtitle?: string;
}

/** Props of a control that selects one of several values. */
export interface ChoiceProps<Value> {
  /** The spoken name of the group. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}
