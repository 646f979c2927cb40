import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { BREAKPOINTS, MAX_WIDTHS, SPACING } from "@worship/tokens";
import { useLocalSearchParams } from "expo-router";
import { type ComponentType, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { IconButton } from "@/src/components/controls/IconButton";
import { navigateBack } from "@/src/components/layout/navigate-back";
import type { IconName } from "@/src/components/text/Icon";
import { OperatorBar, useAudienceOutput } from "@/src/features/audience";
import { AudiencePanel } from "./AudiencePanel";
import { BandPanel } from "./BandPanel";
import { ItemNavigation } from "./ItemNavigation";
import { ControlsHiddenContext } from "./ItemToolbar";
import { JumpPanel } from "./JumpPanel";
import { MissingItemState } from "./MissingItemState";
import { OptionsPanel } from "./OptionsPanel";
import { PerformedSegment } from "./PerformedSegment";
import { PerformedSong } from "./PerformedSong";
import { PerformedVerse } from "./PerformedVerse";
import { ProgressSummary } from "./ProgressSummary";
import { stepSlide } from "./session-commands";
import { useSession } from "./session-store";
import { ToolPanel } from "./ToolPanel";
import { type LiveItemResult, useLiveItem } from "./use-live-item";

interface Tool {
  readonly icon: IconName;
  readonly title: MessageDescriptor;
  readonly Panel: ComponentType<{ live: LiveItemResult; onClose: () => void }>;
  readonly isLeaderOnly?: boolean;
}

const BAND_TOOL: Tool = { icon: "account-group-outline", title: msg`Band sync`, Panel: BandPanel };

const TOOLS: readonly Tool[] = [
  { icon: "magnify", title: msg`Jump to`, Panel: JumpPanel },
  {
    icon: "projector-screen-outline",
    title: msg`Audience display`,
    Panel: AudiencePanel,
    isLeaderOnly: true,
  },
  BAND_TOOL,
  { icon: "tune-variant", title: msg`Key and view`, Panel: OptionsPanel },
];

function PerformedItem({ live }: { live: LiveItemResult }): ReactNode {
  const { item } = live;
  if (!item) return <MissingItemState live={live} />;
  if (item.song) return <PerformedSong item={item} song={item.song} />;
  return item.verseRef ? <PerformedVerse item={item} /> : <PerformedSegment item={item} />;
}

/** Performance as the leader and the band see it. */
export function MusicianView(): ReactNode {
  const { t } = useLingui();
  const live = useLiveItem();
  const role = useSession((session) => session.role);
  const isProjecting = useAudienceOutput((output) => output.isOn);
  const { panel } = useLocalSearchParams<{ panel?: string }>();
  const [openTool, setOpenTool] = useState(panel === "band" ? BAND_TOOL : null);
  const { width, height } = useWindowDimensions();
  const isShort = height < BREAKPOINTS.tablet;
  const hasSidebar = width > height && (isShort || isProjecting || openTool !== null);
  const showsControls = openTool === null || (hasSidebar && !isShort);
  const tools = TOOLS.filter(({ isLeaderOnly }) =>
    isLeaderOnly ? role === "leader" : role !== null,
  );
  const closePanel = (): void => setOpenTool(null);

  const topBar = (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t`Back`} onPress={navigateBack} />
      <View style={styles.fill}>
        <ProgressSummary live={live} />
      </View>
      {tools.map((tool) => (
        <IconButton
          key={tool.icon}
          variant={tool === openTool ? "tonal" : "plain"}
          icon={tool.icon}
          label={t(tool.title)}
          aria-expanded={tool === openTool}
          onPress={() => setOpenTool(tool === openTool ? null : tool)}
        />
      ))}
    </View>
  );
  // A phone on its side gives its whole height to the chart.
  const isBarInSidebar = hasSidebar && isShort;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {!isBarInSidebar && topBar}
      <View style={[styles.fill, hasSidebar && styles.row]}>
        <View style={[styles.item, isBarInSidebar && styles.topInset]}>
          <ControlsHiddenContext value={openTool !== null && !hasSidebar}>
            <PerformedItem key={live.item?.id} live={live} />
          </ControlsHiddenContext>
        </View>
        <View
          style={
            hasSidebar
              ? [styles.sidebar, !isShort && styles.wideSidebar]
              : openTool && styles.drawer
          }
        >
          {isBarInSidebar && topBar}
          {openTool && (
            <ToolPanel title={t(openTool.title)} isBeside={hasSidebar} onClose={closePanel}>
              <openTool.Panel live={live} onClose={closePanel} />
            </ToolPanel>
          )}
          {showsControls && (
            <View style={styles.controls}>
              {isProjecting && (
                <OperatorBar
                  isLarge={hasSidebar && !isShort && !openTool}
                  onStepSlide={stepSlide}
                />
              )}
              <ItemNavigation live={live} />
            </View>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  bar: { flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  item: { flex: 1, overflow: "hidden" },
  drawer: { flex: 1.7 },
  topInset: { paddingTop: SPACING.sm },
  sidebar: { width: 360 },
  wideSidebar: { width: MAX_WIDTHS.dialog },
  controls: { marginTop: "auto" },
});
