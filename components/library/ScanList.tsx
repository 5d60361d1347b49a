import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { EmptyState } from "@/components/common/EmptyState";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Library } from "@/hooks/useLibrary";
import { spacing } from "@/theme";

import { ScanRow, type ScanRowActions } from "./ScanRow";
import { SearchField } from "./SearchField";

const EMPTY_STATE_ICONS = {
  empty: "albums-outline",
  noMatches: "search-outline",
  loadFailed: "alert-circle-outline",
} as const;

interface ScanListProps extends ScanRowActions {
  library: Library;
}

export function ScanList({ library, ...rowActions }: ScanListProps): ReactElement {
  const { t } = useTranslation();
  const { status, query } = library;
  const emptyReason = status === "loading" || status === "loaded" ? null : status;
  useAnnouncement(emptyReason && t(`library.${emptyReason}Title`));

  return (
    <FlatList
      data={library.scans}
      keyExtractor={(scan) => scan.id}
      renderItem={({ item }) => <ScanRow scan={item} {...rowActions} />}
      initialNumToRender={7}
      windowSize={7}
      onEndReached={library.loadNextPage}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="screenTitle" isHeading>
            {t("library.title")}
          </AppText>
          {(status === "loaded" || status === "noMatches") && (
            <SearchField value={query} onChangeText={library.setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        emptyReason && (
          <EmptyState
            icon={EMPTY_STATE_ICONS[emptyReason]}
            title={t(`library.${emptyReason}Title`)}
            message={t(`library.${emptyReason}Message`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
