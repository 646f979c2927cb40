import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { create } from "zustand";
import { type Services, useServices } from "@/lib/services/services";
import type { Database } from "@/lib/storage/database";
import { openDatabase } from "@/lib/storage/open-database";
import { requestPersistentStorage, restartApp } from "@/lib/storage/platform-storage";
import { DatabaseContext, invalidateTables } from "@/lib/storage/use-database";
import { HasAppBarBubbleContext } from "@/src/components/layout/app-bar-bubble-context";
import { Screen } from "@/src/components/layout/Screen";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { DatabaseErrorState } from "./DatabaseErrorState";

/** From iOS 26, a swipe anywhere would otherwise go back, also out of a running performance. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const useOpenError = create<{ error: Error | null }>(() => ({ error: null }));

/** Outlives the layout, because a second connection would bypass the transaction queue. */
let appDatabase: Database | undefined;

function getAppDatabase(services: Services): Database {
  if (appDatabase) return appDatabase;
  appDatabase = openDatabase(services.openConnection, (error) => useOpenError.setState({ error }));
  appDatabase.subscribe((changedTables) => void invalidateTables(changedTables));
  requestPersistentStorage();
  return appDatabase;
}

/** The stack of every screen that uses the database. */
export function DatabaseLayout(): ReactNode {
  const database = getAppDatabase(useServices());
  const { error } = useOpenError();
  if (error)
    return (
      <Screen>
        <DatabaseErrorState error={error} onRetry={restartApp} />
      </Screen>
    );
  return (
    <DatabaseContext value={database}>
      <HasAppBarBubbleContext value>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </HasAppBarBubbleContext>
      <FeatureSlot name="appOverlay" props={{}} />
    </DatabaseContext>
  );
}
