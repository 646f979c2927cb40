import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { StageDevices } from "@worship/core/stage/devices";
import { MAX_WIDTHS, RADII, SPACING } from "@worship/tokens";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import { useStageDevices } from "@/lib/stage/use-stage-devices";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { Screen } from "@/src/components/layout/Screen";
import { TabHeader } from "@/src/components/layout/TabHeader";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { QueryView } from "@/src/components/states/QueryView";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { CamerasPanel } from "./cameras/CamerasPanel";
import { CuePreloader } from "./cues/CuePreloader";
import { CuesPanel } from "./cues/CuesPanel";
import { FeedbackAlert } from "./feedback/FeedbackAlert";
import { FeedbackListener } from "./feedback/FeedbackListener";
import { FeedbackPanel } from "./feedback/FeedbackPanel";
import { KeyboardsPanel } from "./keyboards/KeyboardsPanel";
import { LockButton } from "./LockButton";
import { MixerPanel } from "./mixer/MixerPanel";
import { STAGE_SECTIONS, type StageSection, useStageSettings } from "./use-stage-settings";

const SECTION_LABELS: Record<StageSection, MessageDescriptor> = {
  cues: msg({ message: "Cues", context: "cue list" }),
  mixer: msg`Mixer`,
  feedback: msg({ message: "Feedback", context: "howl" }),
  cameras: msg`Cameras`,
  keyboards: msg({ message: "Keys", context: "keyboards" }),
};

const DEVICE_PANELS: Record<
  Exclude<StageSection, "cues">,
  ComponentType<{ devices: StageDevices }>
> = {
  mixer: MixerPanel,
  feedback: FeedbackPanel,
  cameras: CamerasPanel,
  keyboards: KeyboardsPanel,
};

const CUE_PANE_WIDTH = 380;

export function StageScreen(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWide();
  const devicesQuery = useStageDevices();
  const section = useStageSettings((settings) => settings.section);
  const deviceSection = section === "cues" ? "mixer" : section;
  const DevicePanel = DEVICE_PANELS[deviceSection];
  const tabSections = STAGE_SECTIONS.filter((candidate) => !isWide || candidate !== "cues");
  const tabs = (
    <View style={isWide ? styles.paneTabs : styles.tabs}>
      <SegmentedControl
        label={t`Stage`}
        options={tabSections.map((value) => ({ value, label: t(SECTION_LABELS[value]) }))}
        value={isWide ? deviceSection : section}
        onChange={(value) => useStageSettings.setState({ section: value })}
      />
    </View>
  );

  // Each pane has one position in the tree at any width, so rotating a tablet closes no open form.
  return (
    <Screen isTab>
      <View style={styles.fill}>
        <TabHeader title={t`Stage`}>
          <LockButton />
        </TabHeader>
        {!isWide && tabs}
        <View style={styles.panes}>
          {(isWide || section === "cues") && (
            <View style={isWide ? styles.cuePane : styles.fill}>
              <CuesPanel />
            </View>
          )}
          {(isWide || section !== "cues") && (
            <View style={[styles.fill, isWide && styles.devicePane]}>
              {isWide && tabs}
              <QueryView query={devicesQuery}>
                {(devices) => <DevicePanel devices={devices} />}
              </QueryView>
            </View>
          )}
        </View>
        <FeedbackAlert />
      </View>
      <FeedbackListener />
      <CuePreloader />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  tabs: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  paneTabs: {
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    alignSelf: "center",
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  panes: { flex: 1, flexDirection: "row" },
  cuePane: { width: CUE_PANE_WIDTH },
  devicePane: {
    marginRight: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADII.sheet,
    overflow: "hidden",
    backgroundColor: colors.panel,
  },
}));
