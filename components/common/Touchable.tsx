import { useRef, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { recordPressedControl } from "@/stores/sheetStore";
import { sizes } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** The accessible name. */
  label: string;
  hint?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a minimum size and a pressed state. */
export function Touchable({
  label,
  hint,
  role = "button",
  onPress,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const viewRef = useRef<View>(null);

  function handlePress(): void {
    recordPressedControl(viewRef);
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
