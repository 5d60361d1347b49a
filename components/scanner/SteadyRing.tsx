import { Canvas, Group, Path } from "@shopify/react-native-skia";
import { useEffect, type ReactElement } from "react";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";

import { useTheme } from "@/context/ThemeContext";
import { STEADY_DURATION_MS } from "@/recognition/capture/pageTrack";

const CANVAS_SIZE = { width: 24, height: 24 };

/** A circle that runs clockwise from its top. */
const RING_PATH = "M 12 2 A 10 10 0 0 1 12 22 A 10 10 0 0 1 12 2";

/** Fills over the steady duration, and restarts whenever `steadySinceMs` changes. */
export function SteadyRing({ steadySinceMs }: { steadySinceMs: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: STEADY_DURATION_MS, easing: Easing.linear }));
  }, [progress, steadySinceMs]);

  return (
    <Canvas style={CANVAS_SIZE}>
      <Group style="stroke" strokeWidth={3} strokeCap="round">
        <Path path={RING_PATH} color={colors.controlBorder} opacity={0.5} />
        <Path path={RING_PATH} color={colors.brandText} end={progress} />
      </Group>
    </Canvas>
  );
}
