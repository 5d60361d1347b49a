import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { SymbolLine } from "@/braille/types";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { useScanStore } from "@/context/ScanStoreContext";
import { useThemedStyles } from "@/context/ThemeContext";
import type { CellSelection } from "@/hooks/useCellSelection";
import { useDecodedImage } from "@/hooks/useDecodedImage";
import type { OpenScan } from "@/stores/scanState";
import { defineStyles, spacing } from "@/theme";

import { PageViewer } from "./overlay/PageViewer";
import { ReviewBar } from "./ReviewBar";

const WINDOW_HEIGHT_RATIO = 0.34;

interface PageCardProps {
  scan: OpenScan;
  lines: readonly SymbolLine[];
  selection: CellSelection;
}

export function PageCard({ scan, lines, selection }: PageCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isRotating = useScanStore((state) => state.isRotating);
  const image = useDecodedImage(useScanStore((state) => state.pageJpeg));
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const [width, setWidth] = useState(0);
  const { cells, rotationDegrees } = scan.reading;

  return (
    <Card>
      {image ? (
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={[styles.frame, { height }, isRotating && styles.dimmed]}
        >
          {width > 0 && (
            <PageViewer
              // A new page or view size starts again from the initial viewport.
              key={`${rotationDegrees} ${width} ${height}`}
              width={width}
              height={height}
              image={image}
              cells={cells}
              lines={lines}
              selectedPosition={selection.isActive ? selection.position : null}
              onSelect={selection.select}
            />
          )}
        </View>
      ) : (
        <View style={[styles.frame, styles.missingImage]}>
          <Icon name="image-outline" size={40} color="secondaryText" />
          <AppText color="secondaryText" align="center">
            {t("result.imageMissing")}
          </AppText>
        </View>
      )}
      <ReviewBar cells={cells} onSelect={selection.select} />
    </Card>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  frame: { backgroundColor: colors.control },
  dimmed: { opacity: 0.4 },
  missingImage: { alignItems: "center", gap: spacing.sm, padding: spacing.lg },
}));
