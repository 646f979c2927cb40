import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { RADII, SIZES } from "@worship/tokens";
import { type Dispatch, type ReactNode, type SetStateAction, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { CropArea, Photo } from "@/lib/import/pick-photo";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { createSliderProps } from "@/src/components/controls/slider-props";

type Edge = keyof CropArea;

interface CropEditorProps {
  readonly photo: Photo;
  readonly area: CropArea;
  readonly setArea: Dispatch<SetStateAction<CropArea>>;
}

const MIN_CROP_FRACTION = 0.15;
const ACCESSIBLE_STEP = 0.05;
const HANDLE_RADIUS = SIZES.touchTarget / 2;

const EDGES: readonly { edge: Edge; label: MessageDescriptor }[] = [
  { edge: "top", label: msg`Top edge` },
  { edge: "left", label: msg`Left edge` },
  { edge: "right", label: msg`Right edge` },
  { edge: "bottom", label: msg`Bottom edge` },
];

function moveEdge(area: CropArea, edge: Edge, offset: number): CropArea {
  const ranges = {
    left: { min: 0, max: area.right - MIN_CROP_FRACTION },
    right: { min: area.left + MIN_CROP_FRACTION, max: 1 },
    top: { min: 0, max: area.bottom - MIN_CROP_FRACTION },
    bottom: { min: area.top + MIN_CROP_FRACTION, max: 1 },
  };
  return {
    ...area,
    [edge]: Math.min(ranges[edge].max, Math.max(ranges[edge].min, area[edge] + offset)),
  };
}

/** A photo with a handle on each edge of the area to keep. */
export function CropEditor({ photo, area, setArea }: CropEditorProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.max(
    0,
    Math.min(
      (frame.width - SIZES.touchTarget) / photo.width,
      (frame.height - SIZES.touchTarget) / photo.height,
    ),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  const maskWidths = {
    borderLeftWidth: area.left * width,
    borderRightWidth: (1 - area.right) * width,
    borderTopWidth: area.top * height,
    borderBottomWidth: (1 - area.bottom) * height,
  };

  const renderHandle = ({ edge, label }: (typeof EDGES)[number]): ReactNode => {
    const isSide = edge === "left" || edge === "right";
    const moveBy = (offset: number): void => setArea((current) => moveEdge(current, edge, offset));
    const dragGesture = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => moveBy(isSide ? changeX / width : changeY / height));
    const position = {
      left: width * (isSide ? area[edge] : (area.left + area.right) / 2),
      top: height * (isSide ? (area.top + area.bottom) / 2 : area[edge]),
    };
    return (
      <GestureDetector key={edge} gesture={dragGesture}>
        <View
          {...createSliderProps(area[edge] * 100, (direction) =>
            moveBy(direction * ACCESSIBLE_STEP),
          )}
          aria-label={t(label)}
          style={[styles.handle, position]}
        >
          <View style={styles.knob} />
        </View>
      </GestureDetector>
    );
  };

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View style={styles.canvas}>
        <View style={{ width, height }}>
          <Image
            alt={t`Photo`}
            source={{ uri: photo.uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.mask, maskWidths]}>
            <View style={styles.outline} />
          </View>
        </View>
        {EDGES.map(renderHandle)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.inset },
  canvas: { position: "absolute", padding: HANDLE_RADIUS },
  mask: { flex: 1, borderColor: colors.scrim },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.gold },
  handle: {
    position: "absolute",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: SIZES.icon,
    height: SIZES.icon,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
