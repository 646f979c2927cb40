import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { Icon } from "../text/Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface LinkRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  readonly href: Href;
  /** Closes the sheet that holds the row. A row outside a sheet shows a chevron instead. */
  readonly closeMenu?: () => void;
}

/** A ListRow that opens a route. */
export function LinkRow({ href, closeMenu, ...rowProps }: LinkRowProps): ReactNode {
  const openRoute = (): void => {
    closeMenu?.();
    router.push(href);
  };
  return (
    <ListRow
      {...rowProps}
      trailing={closeMenu ? null : <Icon name="chevron-right" color="textMuted" />}
      onPress={openRoute}
    />
  );
}
