import allGlyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { expect, test } from "vitest";
import { ICON_GLYPHS } from "./icon-glyphs";

test("each icon has the code point that Material Design Icons gives its name", () => {
  expect(allGlyphs).toMatchObject(ICON_GLYPHS);
});
