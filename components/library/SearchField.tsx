import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, getInputTextStyle, radii, sizes, spacing } from "@/theme";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={22} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={t("library.search")}
        placeholder={t(isLargeText ? "library.searchShort" : "library.search")}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.brandText}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("library.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles((theme) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.md,
    borderWidth: sizes.border,
    borderColor: theme.colors.border,
    borderRadius: radii.md,
    backgroundColor: theme.colors.card,
  },
  input: { ...getInputTextStyle(theme), flex: 1, minWidth: 0, minHeight: 52, padding: spacing.sm },
}));
