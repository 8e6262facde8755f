import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform, StyleSheet } from "react-native";
import { Text } from "./Text";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["8.1", 27, 2, "700", 27],
  ["9", 28, 1, "600", 27],
  ["14", 34, 1, "600", 27],
  ["14 with large text", 34, 2, "600", undefined],
])("a heading's weight and line height on Android %s", (_name, api, fontScale, weight, lineHeight) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(api);
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  render(<Text variant="heading">हाज़िरी</Text>);
  const style = StyleSheet.flatten(screen.getByText("हाज़िरी").props.style);
  expect([style.fontSize, style.fontWeight, style.lineHeight]).toEqual([18, weight, lineHeight]);
});
