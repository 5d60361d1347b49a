import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  Points,
  RoundedRect,
  type SkImage,
} from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import { interpolate, useDerivedValue, type SharedValue } from "react-native-reanimated";

import type { CellPosition, SymbolLine } from "@/braille/types";
import { useServices } from "@/context/ServicesContext";
import { useSkiaDisposal } from "@/hooks/useSkiaDisposal";
import { getImageSize } from "@/recognition/imaging/imageSize";
import { getCellBox, getDotPitch } from "@/recognition/review/cellGeometry";
import type { Size } from "@/recognition/types";
import type { Cell } from "@/storage/types";
import { overlayColors } from "@/theme/overlayColors";

import { getCellOutline, getDotCenters } from "./overlayGeometry";
import { recordOverlay } from "./recordOverlay";
import { useOverlayTypeface } from "./useOverlayTypeface";
import type { Viewport } from "./viewport";

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

// As the on-screen dot pitch (in points) grows, a mark's diameter (in dot pitches) shrinks, which
// uncovers the embossed dot under it.
const SCREEN_DOT_PITCHES = [4, 14, 30];
const MARK_DIAMETERS = [0.46, 0.26, 0.14];

/** In dot pitches. */
const SELECTION_BORDER_WIDTH = 0.22;

export interface PageCanvasProps extends Size {
  image: SkImage;
  cells: readonly Cell[];
  lines: readonly SymbolLine[];
  selectedPosition: CellPosition | null;
  showsLetters: boolean;
  viewport: SharedValue<Viewport>;
}

/** Draws the page and its overlay on one canvas. `viewport` moves them on the UI thread. */
export function PageCanvas({
  width,
  height,
  image,
  cells,
  lines,
  selectedPosition,
  showsLetters,
  viewport,
}: PageCanvasProps): ReactElement {
  const { skia } = useServices();
  const typeface = useOverlayTypeface();
  const overlay = useMemo(
    () => recordOverlay(skia, { cells, lines, typeface: showsLetters ? typeface : null }),
    [cells, lines, showsLetters, skia, typeface],
  );
  useSkiaDisposal(overlay);

  const dotPitch = getDotPitch(cells[0].bbox);
  const dotCenters = useMemo(() => getDotCenters(cells), [cells]);
  const markDiameter = useDerivedValue(() => {
    const screenDotPitch = dotPitch * viewport.get().scale;
    return dotPitch * interpolate(screenDotPitch, SCREEN_DOT_PITCHES, MARK_DIAMETERS, "clamp");
  });
  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  return (
    <Canvas style={{ width, height }}>
      <Group transform={transform}>
        <Image image={image} x={0} y={0} {...getImageSize(image)} sampling={SAMPLING} />
        <Picture picture={overlay} />
        <Points
          points={dotCenters}
          mode="points"
          color={overlayColors.dot}
          style="stroke"
          strokeCap="round"
          strokeWidth={markDiameter}
        />
        {selectedPosition && (
          <RoundedRect
            rect={getCellOutline(getCellBox(cells, selectedPosition))}
            color={overlayColors.selectionBorder}
            style="stroke"
            strokeWidth={SELECTION_BORDER_WIDTH * dotPitch}
          />
        )}
      </Group>
    </Canvas>
  );
}
