import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/common/AppText";
import type { IconName } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Touchable } from "@/components/common/Touchable";
import { useTheme, useThemedStyles } from "@/context/ThemeContext";
import { defineStyles, radii } from "@/theme";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is one switch, for touch and for the screen reader. */
export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  const { isRtl } = useTheme();
  const styles = useThemedStyles(createStyles);
  const checkedOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: 150 }) }],
  }));

  const indicator = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );

  return (
    <Touchable role="switch" label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow icon={icon} accessory={indicator}>
        <AppText variant="label">{label}</AppText>
      </ListRow>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  track: { padding: 3, borderRadius: radii.round, backgroundColor: colors.controlBorder },
  checkedTrack: { backgroundColor: colors.brandFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginEnd: THUMB_TRAVEL,
    borderRadius: radii.round,
    backgroundColor: colors.onBrandFill,
  },
}));
