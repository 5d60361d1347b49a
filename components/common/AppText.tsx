import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { getTextStyle, type ColorName, type TextVariant } from "@/theme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center";
  /** Marks scanned text, which is English and left to right in every interface language. */
  isEnglish?: boolean;
  isHeading?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  isEnglish = false,
  isHeading = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontScale, isRtl, usesSystemFont } = useTheme();
  return (
    <Text
      // `getTextStyle` applies the system's text size, so that text and layout use one factor.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      accessibilityLanguage={isEnglish ? "en" : undefined}
      role={isHeading ? "heading" : undefined}
      style={[
        getTextStyle(variant, fontScale, usesSystemFont && !isEnglish),
        {
          color: colors[color],
          textAlign: align,
          writingDirection: isRtl && !isEnglish ? "rtl" : "ltr",
          maxWidth: "100%",
        },
        style,
      ]}
      {...textProps}
    />
  );
}
