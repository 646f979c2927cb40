import { useLingui } from "@lingui/react/macro";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { useAssistantSubject } from "@/lib/assistant/use-assistant-subject";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { useServicePlan } from "@/lib/sets/use-setlists";
import { IconButton } from "@/src/components/controls/IconButton";
import { AppBar } from "@/src/components/layout/AppBar";
import { AppBarButton } from "@/src/components/layout/AppBarButton";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";
import { Notice } from "@/src/components/states/Notice";
import { RecordView } from "@/src/components/states/RecordView";
import { AddItemActions } from "./AddItemActions";
import { ServiceHeading } from "./ServiceHeading";
import { ServiceMenuSheet } from "./ServiceMenuSheet";

const SetItemList = createLazyComponent(async () => (await import("./SetItemList")).SetItemList);

interface ServiceEditorProps {
  readonly setlistId: string;
  /** True when the editor is shown beside the list of setlists. */
  readonly isPane?: boolean;
  readonly onDuplicated: (setlistId: string) => void;
}

function LoadedServiceEditor({
  plan,
  setlistId,
  isPane,
  onDuplicated,
}: ServiceEditorProps & { plan: ServicePlan }): ReactNode {
  const { t } = useLingui();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useAssistantSubject({ type: "setlist", id: setlistId });
  const isEmpty = plan.items.length === 0;
  const closeMenu = (): void => setIsMenuOpen(false);
  return (
    <>
      <AppBar hasBackButton={!isPane}>
        <IconButton
          icon="dots-vertical"
          label={t`More actions`}
          onPress={() => setIsMenuOpen(true)}
        />
        <AppBarButton
          icon="play"
          label={t`Perform`}
          disabled={isEmpty}
          onPress={() =>
            router.push({ pathname: "/setlist/[id]/perform", params: { id: setlistId } })
          }
        />
      </AppBar>
      <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View style={styles.column}>
          <ServiceHeading plan={plan} />
          {isEmpty && (
            <Notice message={t`This service is empty. Add songs and other parts below.`} />
          )}
          <AddItemActions plan={plan} />
          {!isEmpty && <SetItemList plan={plan} scrollRef={scrollRef} />}
          <FeatureSlot name="setlistFooter" props={{ plan }} />
        </View>
      </Animated.ScrollView>
      {isMenuOpen && (
        <ServiceMenuSheet
          plan={plan}
          onClose={closeMenu}
          onDuplicated={onDuplicated}
          onDeleted={isPane ? closeMenu : navigateBack}
        />
      )}
    </>
  );
}

/** Edits one service. Every change is saved as it is made. */
export function ServiceEditor(props: ServiceEditorProps): ReactNode {
  const { t } = useLingui();
  const planQuery = useServicePlan(props.setlistId);
  return (
    <RecordView
      query={planQuery}
      missingTitle={t`This service is not on this device`}
      hasBackButton={!props.isPane}
    >
      {(plan) => <LoadedServiceEditor {...props} plan={plan} />}
    </RecordView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    alignSelf: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
});
