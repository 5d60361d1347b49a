import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Touchable } from "@/components/common/Touchable";
import { useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii, sizes, spacing } from "@/theme";

interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Set if `detail` is an example of a scan, which is English in every interface language. */
  detailVariant?: "braille" | "scannedText";
}

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface OptionSheetProps<Value> extends SheetVisibility {
  title: string;
  footnote: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | null>({
  footnote,
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              hint={option.detail}
              aria-checked={isSelected}
              onPress={() => onSelect(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.labels}>
                <AppText variant="label">{option.label}</AppText>
                {option.detail !== undefined && (
                  <AppText
                    variant={option.detailVariant ?? "caption"}
                    color="secondaryText"
                    isEnglish={option.detailVariant !== undefined}
                  >
                    {option.detail}
                  </AppText>
                )}
              </View>
              {isSelected ? (
                <Icon name="checkmark-circle" color="brandText" />
              ) : (
                <Icon name="ellipse-outline" color="controlBorder" />
              )}
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="secondaryText">
        {footnote}
      </AppText>
      <Button label={t("common.done")} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const createStyles = defineStyles(({ colors, isLargeText }) => ({
  options: { gap: spacing.sm },
  option: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: isLargeText ? spacing.sm : spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  selectedOption: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
  labels: { flex: 1, alignItems: "flex-start" },
}));
