import { type Href, router } from "expo-router";

const TAB_ROUTE_PATTERN = /^\/(setlists|bible|learn|stage)?(\?|$)/;

/** Opens `route`. For a tab it first closes the screens above, or a second tab navigator would mount. */
export function openRoute(route: string): void {
  if (TAB_ROUTE_PATTERN.test(route) && router.canDismiss()) router.dismissTo(route as Href);
  else router.navigate(route as Href);
}
