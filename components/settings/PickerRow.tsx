import type { ReactElement } from "react";

import { AppText } from "@/components/common/AppText";
import { Icon, type IconName } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";

import { SettingsRow } from "./SettingsRow";

interface PickerRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

export function PickerRow({ icon, label, value, onPress }: PickerRowProps): ReactElement {
  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress}>
      <SettingsRow
        icon={icon}
        accessory={<Icon name="chevron-forward" size={20} color="secondaryText" />}
      >
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {value}
        </AppText>
      </SettingsRow>
    </Touchable>
  );
}
