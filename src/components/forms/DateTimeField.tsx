import { useLingui } from "@lingui/react/macro";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, use, useState } from "react";
import { Platform } from "react-native";
import { formatFullDate } from "@/lib/i18n/format-date";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { Sheet } from "../overlays/Sheet";
import { ThemeContext } from "../theme/use-theme";
import type { DateTimeFieldProps } from "./date-time-field-props";
import { SelectField } from "./SelectField";

function parseFieldValue({ mode, value }: Pick<DateTimeFieldProps, "mode" | "value">): Date {
  const now = new Date();
  if (!value) return now;
  return parseISO(mode === "date" ? value : `${formatIsoDate(now)}T${value}`);
}

/** Opens the system picker: a dialog on Android, and a wheel in a sheet on iOS. */
export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactNode {
  const { t, i18n } = useLingui();
  const themeName = use(ThemeContext);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = parseFieldValue({ mode, value });
  const selectDate = (selectedDate: Date): void =>
    onChange(mode === "date" ? formatIsoDate(selectedDate) : lightFormat(selectedDate, "HH:mm"));
  const pickerProps = {
    mode,
    value: date,
    onValueChange: (_: unknown, selectedDate: Date): void => selectDate(selectedDate),
  };
  const openPicker = (): void =>
    Platform.OS === "android" ? DateTimePickerAndroid.open(pickerProps) : setIsSheetOpen(true);
  const confirmSheet = (): void => {
    selectDate(date);
    setIsSheetOpen(false);
  };
  const valueText = mode === "date" ? formatFullDate(i18n, date) : value;

  return (
    <SelectField label={label} valueText={value ? valueText : t`Not set`} onPress={openPicker}>
      {value ? (
        <IconButton icon="close" label={t`Clear ${label}`} onPress={() => onChange("")} />
      ) : null}
      {isSheetOpen && (
        <Sheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t`Done`} onPress={confirmSheet} />}
        >
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            locale={i18n.locale}
            themeVariant={themeName === "light" ? "light" : "dark"}
          />
        </Sheet>
      )}
    </SelectField>
  );
}
