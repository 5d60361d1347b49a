import { Canvas, Group, Path } from "@shopify/react-native-skia";
import { useEffect, useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useTheme } from "@/context/ThemeContext";
import type { DetectedPage } from "@/recognition/capture/inspectPreviewFrame";
import type { Size } from "@/recognition/types";

const TRANSITION_DURATION_MS = 250;

interface PageOutlineProps {
  page: DetectedPage;
  previewSize: Size;
}

/** Preview frames arrive a few times a second, so the outline is animated from one to the next. */
export function PageOutline({ page, previewSize }: PageOutlineProps): ReactElement {
  const { colors } = useTheme();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const scaleX = previewSize.width / page.frameSize.width;
  const scaleY = previewSize.height / page.frameSize.height;
  const targetCoordinates = useMemo(
    () => page.corners.flatMap(([x, y]) => [x * scaleX, y * scaleY]),
    [page.corners, scaleX, scaleY],
  );
  const coordinates = useSharedValue(targetCoordinates);
  const path = useDerivedValue(() => `M ${coordinates.get().join(" ")} Z`);

  useEffect(() => {
    const duration = isReduceMotionEnabled ? 0 : TRANSITION_DURATION_MS;
    coordinates.set(withTiming(targetCoordinates, { duration }));
  }, [coordinates, isReduceMotionEnabled, targetCoordinates]);

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group style="stroke" strokeJoin="round">
        <Path path={path} color={colors.onBrandFill} strokeWidth={8} />
        <Path path={path} color={colors.brandFill} strokeWidth={4} />
      </Group>
    </Canvas>
  );
}
