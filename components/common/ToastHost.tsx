import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

/** Renders the toasts of `useToast`. Mount it last, so that it covers sheets. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.row} />;
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.card}>
      <Icon name={type === "error" ? "alert-circle" : "checkmark-circle"} color="background" />
      <AppText variant="label" color="background" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  card: {
    maxWidth: "92%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.xl,
    // The palette is inverted, so that a toast stands out from the cards under it.
    backgroundColor: colors.text,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
