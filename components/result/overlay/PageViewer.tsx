import { useEffect, useEffectEvent, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { CellPosition } from "@/braille/types";
import { useSettings } from "@/hooks/useSettings";
import { getImageSize } from "@/recognition/imaging/imageSize";
import {
  findPositionAt,
  getBoxCenter,
  getCellBox,
  getDotPitch,
} from "@/recognition/review/cellGeometry";
import type { Point } from "@/recognition/types";

import { DOTS_CENTER_OFFSET, getContentBounds } from "./overlayGeometry";
import { PageCanvas, type PageCanvasProps } from "./PageCanvas";
import { usePageViewport } from "./usePageViewport";
import { getViewportLimits } from "./viewport";

const ZOOM_STEP = 1.6;

interface PageViewerProps extends Omit<PageCanvasProps, "showsLetters" | "viewport"> {
  onSelect: (position: CellPosition) => void;
}

/** The zoomable page. A tap selects a grid position, and the view follows the selection. */
export function PageViewer({ onSelect, ...canvasProps }: PageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height, image, cells, selectedPosition } = canvasProps;
  const showsLetters = useSettings((settings) => settings.showOverlay);
  const pageSize = getImageSize(image);
  const dotPitch = getDotPitch(cells[0].bbox);
  const content = useMemo(() => getContentBounds(cells), [cells]);
  const limits = getViewportLimits({ width, height }, pageSize, content, dotPitch);

  function selectPoint({ x, y }: Point): void {
    if (x > pageSize.width || y > pageSize.height) return;
    // The offset makes a tap on a letter select the cell under it, not the one above.
    const position = findPositionAt(cells, { x, y: y + DOTS_CENTER_OFFSET * dotPitch });
    if (position) onSelect(position);
  }

  const { viewport, gesture, zoomBy, panBy, focusPoint } = usePageViewport(
    content,
    limits,
    selectPoint,
  );

  const focusCell = useEffectEvent((position: CellPosition) => {
    focusPoint(getBoxCenter(getCellBox(cells, position)));
  });
  useEffect(() => {
    if (selectedPosition) focusCell(selectedPosition);
  }, [selectedPosition]);

  const actions = [
    { name: "zoomIn", run: () => zoomBy(ZOOM_STEP) },
    { name: "zoomOut", run: () => zoomBy(1 / ZOOM_STEP) },
    { name: "panLeft", run: () => panBy({ x: width / 2, y: 0 }) },
    { name: "panRight", run: () => panBy({ x: -width / 2, y: 0 }) },
    { name: "panUp", run: () => panBy({ x: 0, y: height / 2 }) },
    { name: "panDown", run: () => panBy({ x: 0, y: -height / 2 }) },
  ] as const;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={showsLetters ? t("result.pageWithLetters") : t("result.page")}
        accessibilityActions={actions.map(({ name }) => ({ name, label: t(`result.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
      >
        <PageCanvas showsLetters={showsLetters} viewport={viewport} {...canvasProps} />
      </View>
    </GestureDetector>
  );
}
