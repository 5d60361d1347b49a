import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { APP_ICONS } from "@/services/appIconCatalog";
import { APP_ICON_PREVIEWS } from "@/services/appIconPreviews";
import { defineStyles, radii, sizes, spacing } from "@/theme";

import { SettingsSection } from "./SettingsSection";

const ICON_SIZE = 60;

/** The window width that one column needs, at a font scale of 1, for the longest icon name. */
const MIN_WIDTH_PER_COLUMN = 93;

interface AppIconSectionProps {
  selectedIconId: number;
  onChange: (iconId: number) => void;
}

export function AppIconSection({ selectedIconId, onChange }: AppIconSectionProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const styles = useThemedStyles(createStyles);
  const columnCount = Math.floor(useWindowDimensions().width / (MIN_WIDTH_PER_COLUMN * fontScale));

  function selectIcon(iconId: number): void {
    if (iconId !== selectedIconId) {
      onChange(iconId);
    }
  }

  return (
    <SettingsSection title={t("settings.appIcon")}>
      <View role="radiogroup" aria-label={t("settings.appIcon")} style={styles.grid}>
        {APP_ICONS.map(({ id, key }) => {
          const name = t(`appIcons.${key}`);
          const isSelected = id === selectedIconId;
          return (
            <Touchable
              key={id}
              role="radio"
              label={t("settings.iconLabel", { number: id, name })}
              aria-checked={isSelected}
              onPress={() => selectIcon(id)}
              style={[
                columnCount > 1 ? styles.tile : styles.row,
                { width: `${Math.floor(100 / columnCount)}%` },
              ]}
            >
              <View aria-hidden>
                <Image source={APP_ICON_PREVIEWS[key]} style={styles.image} />
                {isSelected && (
                  <View style={styles.checkmark}>
                    <Icon name="checkmark-sharp" size={16} color="card" />
                  </View>
                )}
              </View>
              <AppText
                variant={isSelected ? "captionBold" : "caption"}
                color={isSelected ? "text" : "secondaryText"}
                align={columnCount > 1 ? "center" : undefined}
                style={styles.name}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SettingsSection>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
  },
  tile: { alignItems: "center", gap: spacing.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  name: { flexShrink: 1 },
  image: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  checkmark: {
    position: "absolute",
    top: -spacing.sm,
    end: -spacing.sm,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
}));
