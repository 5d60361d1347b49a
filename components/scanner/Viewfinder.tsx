import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View, type LayoutChangeEvent } from "react-native";

import { useThemedStyles } from "@/context/ThemeContext";
import type { DetectedPage } from "@/recognition/capture/inspectPreviewFrame";
import { defineStyles, spacing } from "@/theme";

import { FramingGuide } from "./FramingGuide";
import { PageOutline } from "./PageOutline";

/** The sensor's own ratio, at which the preview shows exactly what a capture holds. */
const PREVIEW_ASPECT_RATIO = 3 / 4;

interface ViewfinderProps {
  page: DetectedPage | null;
  statusLine: ReactNode;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({ page, statusLine, children }: ViewfinderProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [previewWidth, setPreviewWidth] = useState(useWindowDimensions().width);
  const previewSize = { width: previewWidth, height: previewWidth / PREVIEW_ASPECT_RATIO };

  function fitPreview({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setPreviewWidth(Math.min(layout.width, layout.height * PREVIEW_ASPECT_RATIO));
  }

  return (
    <View style={styles.area} onLayout={fitPreview}>
      <View aria-hidden style={[styles.preview, previewSize]}>
        {children}
        {page ? <PageOutline page={page} previewSize={previewSize} /> : <FramingGuide />}
      </View>
      <View style={[styles.statusLine, { height: previewSize.height }]}>{statusLine}</View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  area: { flex: 1, overflow: "hidden", alignItems: "center", justifyContent: "center" },
  preview: { position: "absolute", overflow: "hidden", backgroundColor: colors.backdrop },
  statusLine: {
    position: "absolute",
    width: "100%",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.md,
  },
}));
