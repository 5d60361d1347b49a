import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState, type ReactElement } from "react";
import { View, type TextInputProps } from "react-native";

import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { defineStyles, getInputTextStyle, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  value: string;
  maxLength: number;
  /** Shown under the field, and announced. */
  error?: string | null;
}

/** Must be inside a `Sheet`, which it keeps above the keyboard. */
export function TextField({ label, error = null, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {`${inputProps.value.length}/${inputProps.maxLength}`}
        </AppText>
      </View>
      <BottomSheetTextInput
        aria-label={label}
        allowFontScaling={false}
        cursorColor={colors.brandText}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error !== null && styles.invalidInput,
        ]}
        {...inputProps}
      />
      {error !== null && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle-outline" size={20} color="brandText" />
          <AppText variant="captionBold" color="brandText" style={styles.error}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles((theme) => ({
  field: { gap: spacing.xs },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  input: {
    ...getInputTextStyle(theme),
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderWidth: sizes.border,
    borderColor: theme.colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: theme.colors.background,
  },
  multilineInput: { minHeight: 80, maxHeight: 160, textAlignVertical: "top" },
  focusedInput: { borderColor: theme.colors.text },
  invalidInput: { borderColor: theme.colors.brandText },
  errorRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  error: { flexShrink: 1 },
}));
