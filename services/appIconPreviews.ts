import type { ImageSourcePropType } from "react-native";

import type { AppIconKey } from "./appIconCatalog";

/** Square images for the icon picker, written by `npm run icons`. */
export const APP_ICON_PREVIEWS: Record<AppIconKey, ImageSourcePropType> = {
  classic: require("../assets/icons/classic/preview.png"),
  paper: require("../assets/icons/paper/preview.png"),
  manila: require("../assets/icons/manila/preview.png"),
  slate: require("../assets/icons/slate/preview.png"),
  brailler: require("../assets/icons/brailler/preview.png"),
  contrast: require("../assets/icons/contrast/preview.png"),
  chalkboard: require("../assets/icons/chalkboard/preview.png"),
  notebook: require("../assets/icons/notebook/preview.png"),
  blueprint: require("../assets/icons/blueprint/preview.png"),
  domino: require("../assets/icons/domino/preview.png"),
  eggBox: require("../assets/icons/eggBox/preview.png"),
  brick: require("../assets/icons/brick/preview.png"),
  constellation: require("../assets/icons/constellation/preview.png"),
  sunrise: require("../assets/icons/sunrise/preview.png"),
  ocean: require("../assets/icons/ocean/preview.png"),
  meadow: require("../assets/icons/meadow/preview.png"),
  neon: require("../assets/icons/neon/preview.png"),
};
