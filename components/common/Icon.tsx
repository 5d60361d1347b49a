import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { sizes, type ColorName } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /^(arrow|chevron)-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative: the text or control around one carries its meaning. */
export function Icon({ name, size = sizes.icon, color = "text" }: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
