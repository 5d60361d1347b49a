import { useEffect, type ReactElement } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Card } from "@/components/common/Card";
import { useAccessibilitySettings } from "@/context/AccessibilityContext";
import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles } from "@/theme";

const WINDOW_HEIGHT_RATIO = 0.34;
const SWEEP_DURATION_MS = 1400;
const BAND_HEIGHT = 28;

/** The photo that is being read, under a moving scan line. */
export function PhotoPreview({ uri }: { uri: string | undefined }): ReactElement {
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const styles = useThemedStyles(createStyles);
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);

  return (
    <Card aria-hidden style={[styles.frame, { height }]}>
      {/* "resize" makes Android subsample a large photo instead of decoding it in full. */}
      {uri !== undefined && (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {!isReduceMotionEnabled && <ScanLine distance={height} />}
    </Card>
  );
}

/** Runs on the UI thread, so it keeps moving while recognition occupies the JavaScript thread. */
function ScanLine({ distance }: { distance: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const progress = useSharedValue(0.05);
  useEffect(() => {
    progress.set(withRepeat(withTiming(0.95, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * distance - BAND_HEIGHT / 2 }],
  }));

  return (
    <Animated.View style={[styles.scanLine, sweepStyle]}>
      <View style={styles.band} />
      <View style={styles.line} />
    </Animated.View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  frame: { alignSelf: "center", aspectRatio: 3 / 4, backgroundColor: colors.control },
  scanLine: { height: BAND_HEIGHT, justifyContent: "center" },
  band: { position: "absolute", inset: 0, opacity: 0.16, backgroundColor: colors.brandFill },
  line: { height: 3, backgroundColor: colors.brandFill },
}));
