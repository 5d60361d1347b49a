import type { ReactElement } from "react";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface PickerRowProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

export function PickerRow({ icon, label, value, onPress }: PickerRowProps): ReactElement {
  return (
    <Touchable label={`${label}, ${value}`} onPress={onPress}>
      <ListRow
        icon={icon}
        accessory={<Icon name="chevron-forward" size={20} color="secondaryText" />}
      >
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {value}
        </AppText>
      </ListRow>
    </Touchable>
  );
}
