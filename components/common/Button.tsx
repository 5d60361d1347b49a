import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ButtonProps extends Pick<TouchableProps, "label" | "hint" | "onPress" | "style"> {
  variant?: "filled" | "outlined" | "text";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = "filled",
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const contentColor = variant === "filled" ? "onBrandFill" : "brandText";
  return (
    <Touchable
      label={label}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={contentColor} />}
      <AppText
        variant={variant === "text" ? "label" : "button"}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  filled: { backgroundColor: colors.brandFill },
  outlined: { borderWidth: 1.5, borderColor: colors.brandText },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, paddingVertical: 0 },
  label: { flexShrink: 1 },
}));
