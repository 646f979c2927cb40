import { useLingui } from "@lingui/react/macro";
import { sortSetlistsByRelevance } from "@worship/core/sets/service-dates";
import { MAX_WIDTHS } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSetlistSummaries } from "@/lib/sets/use-setlists";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { ListDetail } from "@/src/components/layout/ListDetail";
import { Screen } from "@/src/components/layout/Screen";
import { TabHeader } from "@/src/components/layout/TabHeader";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { NewServiceSheet } from "./NewServiceSheet";
import { ServiceEditor } from "./ServiceEditor";
import { SetlistList } from "./SetlistList";

function openServiceScreen(setlistId: string): void {
  router.push({ pathname: "/setlist/[id]", params: { id: setlistId } });
}

export function SetlistsScreen(): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const setlistsQuery = useSetlistSummaries();
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const setlists = sortSetlistsByRelevance(setlistsQuery.data ?? [], new Date());
  const detailSetlist = isWide
    ? (setlists.find(({ id }) => id === selectedId) ?? setlists[0])
    : undefined;
  const openSetlist = isWide ? setSelectedId : openServiceScreen;

  return (
    <Screen isTab>
      <ListDetail
        detail={
          detailSetlist && (
            <ServiceEditor
              key={detailSetlist.id}
              isPane
              setlistId={detailSetlist.id}
              onDuplicated={setSelectedId}
            />
          )
        }
      >
        <TabHeader title={t`Setlists`}>
          <IconButton
            icon="plus"
            variant={detailSetlist ? "tonal" : "filled"}
            label={t`New service`}
            disabled={!setlistsQuery.data}
            onPress={() => setIsNewSheetOpen(true)}
          />
        </TabHeader>
        <View style={styles.header}>
          <FeatureSlot name="setlistsHeader" props={{}} />
        </View>
        <QueryView query={setlistsQuery}>
          {() =>
            setlists.length > 0 ? (
              <SetlistList
                setlists={setlists}
                selectedId={detailSetlist?.id}
                onPressSetlist={({ id }) => openSetlist(id)}
              />
            ) : (
              <EmptyState
                icon="calendar-heart"
                title={t`Plan your first service`}
                message={t`Put songs, prayers and the sermon in order, with timings and who is serving.`}
              >
                <Button
                  icon="plus"
                  label={t`Plan a service`}
                  onPress={() => setIsNewSheetOpen(true)}
                />
              </EmptyState>
            )
          }
        </QueryView>
      </ListDetail>
      {isNewSheetOpen && (
        <NewServiceSheet
          setlists={setlists}
          onCreated={openSetlist}
          onClose={() => setIsNewSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
});
