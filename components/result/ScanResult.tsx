import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { readSymbols } from "@/braille/readSymbols";
import { getSpokenText } from "@/braille/spokenText";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Screen } from "@/components/common/Screen";
import { SegmentedControl } from "@/components/common/SegmentedControl";
import { useTheme } from "@/context/ThemeContext";
import { useCellSelection } from "@/hooks/useCellSelection";
import { useSaveForm } from "@/hooks/useSaveForm";
import { useScanAnnouncement } from "@/hooks/useScanAnnouncement";
import { useScanExport, type ContentKind } from "@/hooks/useScanExport";
import { useSpeechPlayback } from "@/hooks/useSpeechPlayback";
import type { OpenScan } from "@/stores/scanState";
import { spacing } from "@/theme";

import { ActionBar, ActionList, type ResultAction } from "./ActionBar";
import { CellSheet } from "./cell/CellSheet";
import { ExportSheet } from "./ExportSheet";
import { LineList } from "./LineList";
import { PageCard } from "./PageCard";
import { SaveSheet } from "./SaveSheet";
import { WarningCard } from "./WarningCard";

const CONTENT_KINDS: readonly ContentKind[] = ["text", "braille"];

interface ScanResultProps {
  /** Must have at least one cell. */
  scan: OpenScan;
  headerAction: ReactNode;
  onBack: () => void;
  onReport: () => void;
}

export function ScanResult({ scan, onReport, ...screenProps }: ScanResultProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { cells, rotationDegrees, warnings } = scan.reading;
  const lines = useMemo(() => readSymbols(cells), [cells]);
  const selection = useCellSelection();
  const playback = useSpeechPlayback();
  const { stop: stopSpeech } = playback;
  const saveForm = useSaveForm(scan);
  const { copyContent, shareContent } = useScanExport(scan);
  const [contentKind, setContentKind] = useState<ContentKind>("text");
  const [isExportOpen, setIsExportOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageCardY, setPageCardY] = useState(0);
  useScanAnnouncement(scan.reading);

  // A rotation replaces the text.
  useEffect(() => {
    stopSpeech();
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [rotationDegrees, stopSpeech]);

  // The cell sheet covers the lower part of the screen, so the page moves to the top.
  useEffect(() => {
    if (selection.isActive) scrollViewRef.current?.scrollTo({ y: pageCardY, animated: false });
  }, [pageCardY, selection.isActive]);

  const speechAction: ResultAction = playback.isSpeaking
    ? { icon: "stop-circle-outline", label: t("result.stop"), onPress: playback.stop }
    : {
        icon: "volume-high-outline",
        label: t("result.speak"),
        onPress: () => playback.speak(getSpokenText(lines)),
      };
  const actions: ResultAction[] = [
    { icon: "copy-outline", label: t("result.copy"), onPress: () => copyContent(contentKind) },
    speechAction,
    { icon: "share-outline", label: t("result.export"), onPress: () => setIsExportOpen(true) },
  ];

  return (
    <>
      <Screen
        isScrollable={false}
        bottomBar={<ActionBar actions={isLargeText ? [] : actions} onSave={saveForm.start} />}
        {...screenProps}
      >
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          {scan.title !== null && (
            <AppText variant="sheetTitle" isHeading>
              {scan.title}
            </AppText>
          )}
          {warnings.map((warning) => (
            <WarningCard
              key={warning}
              title={t(`result.${warning}Title`)}
              message={t(`result.${warning}Message`)}
            />
          ))}
          <View onLayout={({ nativeEvent }) => setPageCardY(nativeEvent.layout.y)}>
            <PageCard scan={scan} lines={lines} selection={selection} />
          </View>
          {isLargeText && <ActionList actions={actions} />}
          <SegmentedControl
            label={t("result.viewMode")}
            options={CONTENT_KINDS.map((kind) => ({ value: kind, label: t(`result.${kind}`) }))}
            value={contentKind}
            onChange={setContentKind}
          />
          <LineList
            cells={cells}
            lines={lines}
            contentKind={contentKind}
            onSelect={selection.select}
            onSpeak={playback.speak}
          />
          <Button variant="text" icon="flag-outline" label={t("report.title")} onPress={onReport} />
        </ScrollView>
      </Screen>
      <CellSheet cells={cells} lines={lines} selection={selection} playback={playback} />
      <SaveSheet form={saveForm} />
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        onExport={shareContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
