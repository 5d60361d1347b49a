import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";

import { AppText } from "@/components/common/AppText";
import { useTheme } from "@/context/ThemeContext";
import { useLanguage } from "@/hooks/useLanguage";
import { SPEECH_FACTOR_RANGE } from "@/stores/settingsStore";
import { sizes } from "@/theme";

const { min, max, step } = SPEECH_FACTOR_RANGE;

interface SpeechSliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export function SpeechSlider({ label, value, onChange }: SpeechSliderProps): ReactElement {
  const { colors } = useTheme();
  const language = useLanguage();
  const valueText = `${value.toLocaleString(language, { minimumFractionDigits: 1 })}×`;

  function changeValue(rawValue: number): void {
    onChange(Math.min(max, Math.max(min, Number(rawValue.toFixed(1)))));
  }

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    changeValue(value + (nativeEvent.actionName === "increment" ? step : -step));
  }

  // The native slider announces a percentage, so the row is the accessible element instead.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={Math.round(min / step)}
      aria-valuemax={Math.round(max / step)}
      aria-valuenow={Math.round(value / step)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={stepValue}
      style={styles.row}
    >
      <View aria-hidden>
        <View style={styles.labels}>
          <AppText variant="label">{label}</AppText>
          <AppText color="secondaryText">{valueText}</AppText>
        </View>
        <Slider
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={changeValue}
          tapToSeek
          minimumTrackTintColor={colors.brandFill}
          maximumTrackTintColor={colors.controlBorder}
          thumbTintColor={colors.brandFill}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 12 },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  slider: { height: sizes.touchTarget },
});
