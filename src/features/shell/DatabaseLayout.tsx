import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { type Services, useServices } from "@/lib/services/services";
import type { Database } from "@/lib/storage/database";
import { migrateDatabase } from "@/lib/storage/migrate-database";
import { requestPersistentStorage } from "@/lib/storage/platform-storage";
import { DatabaseContext, invalidateTables } from "@/lib/storage/use-database";
import { Screen } from "@/src/components/layout/Screen";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { Skeleton } from "@/src/components/states/Skeleton";
import { DatabaseErrorState } from "./DatabaseErrorState";

async function openDatabase(services: Services): Promise<Database> {
  const database = await migrateDatabase(await services.openConnection());
  requestPersistentStorage();
  database.subscribe((changedTables) => void invalidateTables(changedTables));
  return database;
}

/** Opens the database once, then renders the stack of every screen that uses it. */
export function DatabaseLayout(): ReactNode {
  const services = useServices();
  const {
    data: database,
    error,
    refetch,
  } = useQuery({
    queryKey: ["database"],
    queryFn: () => openDatabase(services),
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (!database)
    return (
      <Screen>
        {error ? <DatabaseErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  return (
    <DatabaseContext value={database}>
      <Stack screenOptions={{ headerShown: false }} />
      <FeatureSlot name="appOverlay" props={{}} />
    </DatabaseContext>
  );
}
