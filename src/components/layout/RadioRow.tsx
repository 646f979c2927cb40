import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "./ListRow";

export function RadioRow({
  isChecked,
  ...rowProps
}: Pick<ListRowProps, "title" | "subtitle" | "onPress"> & { isChecked: boolean }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      icon={isChecked ? "radiobox-marked" : "radiobox-blank"}
    />
  );
}
