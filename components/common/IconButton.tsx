import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const CIRCLE_SIZE = 52;

interface IconButtonProps extends Pick<TouchableProps, "label" | "onPress" | "style"> {
  icon: IconName;
  variant?: "plain" | "circle";
  /** Prints `label` under the icon. */
  showsLabel?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  variant = "plain",
  showsLabel = false,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isCircle = variant === "circle";
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <View style={isCircle && styles.circle}>
        <Icon name={icon} color={isCircle ? "text" : "brandText"} />
      </View>
      {showsLabel && (
        <AppText variant="captionBold" color={isCircle ? "secondaryText" : "text"} align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: { alignItems: "center", justifyContent: "center", gap: spacing.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
}));
