import type { AudienceFrame } from "@worship/core/slides/audience-frame";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AudienceVideo } from "./AudienceVideo";
import { SlideView } from "./SlideView";

/** The whole picture of an audience output. */
export function AudienceView({ frame }: { frame: AudienceFrame | null }): ReactNode {
  return (
    <View testID="audience-view" style={styles.screen}>
      {frame?.type === "slide" && <SlideView slide={frame} />}
      {frame?.type === "video" && <AudienceVideo key={frame.uri} uri={frame.uri} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: "black" } });
