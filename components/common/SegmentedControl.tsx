import type { ReactElement } from "react";
import { View } from "react-native";

import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="label" color={isSelected ? "text" : "secondaryText"} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: radii.xl,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    minWidth: "40%",
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.control,
    borderRadius: radii.xl,
  },
  selectedSegment: { borderColor: colors.controlBorder, backgroundColor: colors.card },
}));
