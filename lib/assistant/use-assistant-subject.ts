import type { Subject } from "@worship/core/assistant/subject";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { create } from "zustand";

/** The song, setlist or passage on the focused screen. */
export const useCurrentSubject = create<Subject | null>(() => null);

/** Declares the screen's subject to the assistant while the screen is focused. */
export function useAssistantSubject({ type, id }: Subject): void {
  useFocusEffect(
    useCallback(() => {
      const subject = { type, id };
      useCurrentSubject.setState(subject, true);
      return () => {
        if (useCurrentSubject.getState() === subject) useCurrentSubject.setState(null, true);
      };
    }, [type, id]),
  );
}
