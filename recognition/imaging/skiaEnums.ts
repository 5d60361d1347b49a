// Importing a value from the package loads React Native, which the command-line scripts lack.
// Each annotation makes the compiler check the literal against the package's enum.
import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  TileMode,
} from "@shopify/react-native-skia";

export const ALPHA_TYPE_OPAQUE: AlphaType.Opaque = 1;
export const ALPHA_TYPE_PREMUL: AlphaType.Premul = 2;
export const BLEND_MODE_SRC: BlendMode.Src = 1;
export const COLOR_TYPE_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILTER_MODE_LINEAR: FilterMode.Linear = 1;
export const IMAGE_FORMAT_JPEG: ImageFormat.JPEG = 3;
export const MIPMAP_MODE_NONE: MipmapMode.None = 0;
export const MIPMAP_MODE_NEAREST: MipmapMode.Nearest = 1;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;
