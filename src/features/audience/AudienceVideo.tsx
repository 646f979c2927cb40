import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

/** Plays `uri` once. A video that cannot be played leaves the screen black. */
export function AudienceVideo({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri);
  // In a browser the player can start only after its view has mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView player={player} nativeControls={false} contentFit="contain" style={styles.video} />
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
