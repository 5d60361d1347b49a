import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getNextPosition, getPreviousPosition } from "@/braille/positions";
import { spellLine } from "@/braille/spokenText";
import type { SymbolLine } from "@/braille/types";
import { IconButton } from "@/components/common/IconButton";
import { LEFT_TO_RIGHT } from "@/components/result/leftToRight";
import type { CellSelection } from "@/hooks/useCellSelection";
import type { SpeechPlayback } from "@/hooks/useSpeechPlayback";

export interface CellStepperProps {
  lines: readonly SymbolLine[];
  selection: CellSelection;
  playback: SpeechPlayback;
}

export function CellStepper({ lines, selection, playback }: CellStepperProps): ReactElement {
  const { t } = useTranslation();
  const previous = getPreviousPosition(lines, selection.position);
  const next = getNextPosition(lines, selection.position);
  const line = lines.find(({ row }) => row === selection.position.row);

  return (
    <View style={[styles.row, LEFT_TO_RIGHT]}>
      <IconButton
        icon="caret-back"
        label={t("cell.previous")}
        isDisabled={!previous}
        onPress={() => previous && selection.select(previous)}
      />
      {playback.isSpeaking ? (
        <IconButton icon="stop-circle-outline" label={t("result.stop")} onPress={playback.stop} />
      ) : (
        <IconButton
          icon="volume-high-outline"
          label={t("result.spellLine")}
          isDisabled={!line}
          onPress={() => line && playback.speak(spellLine(line))}
        />
      )}
      <IconButton
        icon="caret-forward"
        label={t("cell.next")}
        isDisabled={!next}
        onPress={() => next && selection.select(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-evenly" },
});
