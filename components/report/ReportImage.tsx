import { Canvas, FilterMode, Image, MipmapMode } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/common/Card";
import { useScanStore } from "@/context/ScanStoreContext";
import { useDecodedImage } from "@/hooks/useDecodedImage";
import { getImageSize, scaleToLongSide } from "@/recognition/imaging/imageSize";
import { selectReportImage } from "@/stores/reportFiles";
import { radii } from "@/theme";

const LONG_SIDE = 148;
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Shows the report's image uncropped, so that the user sees everything that will be sent. */
export function ReportImage(): ReactElement | null {
  const { t } = useTranslation();
  const image = useDecodedImage(useScanStore((state) => selectReportImage(state)?.jpeg ?? null));
  if (!image) return null;

  const size = scaleToLongSide(getImageSize(image), LONG_SIDE);
  return (
    <Card accessible role="img" aria-label={t("report.image")} style={styles.frame}>
      <Canvas style={size}>
        <Image image={image} x={0} y={0} {...size} fit="fill" sampling={SAMPLING} />
      </Canvas>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md },
});
