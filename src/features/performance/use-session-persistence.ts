import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";
import { useBandSession } from "@/src/features/band";
import { endPerformance } from "./session-commands";
import { sessionSchema, useSession } from "./session-store";

const MAX_RESUME_AGE_MS = 6 * 3_600_000;
const SCROLL_SAVE_DELAY_MS = 1000;

const useSavedSession = createSettingsStore(
  "performance-session",
  v.object({
    session: v.fallback(v.nullable(sessionSchema), null),
    savedAtMs: v.fallback(v.number(), 0),
  }),
);

/** Saves each change at once, except scrolling. Returns a function that stops saving. */
function startSavingSession(): () => void {
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;
  const saveSession = (): void => {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    useSavedSession.setState({ session: useSession.getState(), savedAtMs: Date.now() });
  };
  return useSession.subscribe(({ position }, { position: previous }) => {
    const isScroll =
      position.currentItemId === previous.currentItemId &&
      position.scrollPos !== previous.scrollPos;
    if (isScroll) saveTimeout ??= setTimeout(saveSession, SCROLL_SAVE_DELAY_MS);
    else saveSession();
  });
}

/** Restores the performance that was running when the app was killed, and reopens its screen. */
export function useSessionPersistence(): void {
  const pathname = usePathname();
  // A layout effect runs before the effect in which a Performance route starts its session.
  useLayoutEffect(() => {
    const { session, savedAtMs } = useSavedSession.getState();
    if (session?.role && Date.now() - savedAtMs < MAX_RESUME_AGE_MS)
      useSession.setState({ ...session, isFollowing: true });
    else endPerformance();
    // A join that never completed must not take over a leader's session later.
    if (session?.role === "leader") useBandSession.setState({ membership: null });
    return startSavingSession();
  }, []);

  const reopenScreen = useEffectEvent(() => {
    const { role, closedAtMs } = useSession.getState();
    if (!role || closedAtMs !== null || pathname.endsWith("/perform")) return;
    if (pathname === "/") router.push("/perform");
    else useSession.setState({ closedAtMs: Date.now() });
  });
  useEffect(() => reopenScreen(), []);
}
