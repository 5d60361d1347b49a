import type { SkImage } from "@shopify/react-native-skia";

import { getImageSize, scaleToLongSide } from "@/recognition/imaging/imageSize";
import { readBitmap, type Bitmap } from "@/recognition/imaging/readPixels";
import { renderShader } from "@/recognition/imaging/renderImage";
import {
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
} from "@/recognition/imaging/skiaEnums";
import { resizeImage } from "@/recognition/imaging/transformImage";
import { withDisposal } from "@/recognition/imaging/withDisposal";
import type { SkiaApi } from "@/recognition/types";

/** Every pixel distance in the page finder is measured at this size. */
const EDGE_MAP_LONG_SIDE_PX = 256;

const EDGE_SHADER_SOURCE = `
uniform shader frame;

const half4 NO_EDGE = half4(0, 0, 0, 1);
const float PI = 3.14159265;
const float MIN_CONTRAST = 0.06;
const float BRIGHTNESS_OFFSET = 0.3; // Keeps noise in dark areas from counting as contrast.
const float CHROMA_GAIN = 2.5;
const float PEAK_TOLERANCE = 1.1; // Exact suppression leaves gaps in a diagonal edge.
const float STEP_RADIUS = 3.0;

// Shadows change mostly luminance, so a change of chroma is better evidence of another material.
float3 weighChroma(float3 difference) {
  float luminance = dot(difference, float3(1.0 / 3.0));
  return luminance + CHROMA_GAIN * (difference - luminance);
}

float3 getDifference(float2 center, float2 offset) {
  return weighChroma(frame.eval(center + offset).rgb - frame.eval(center - offset).rgb);
}

half4 classifyGradient(float2 position, float3 dx, float3 dy, float contrast) {
  float angle = 0.5 * atan(2.0 * dot(dx, dy), dot(dx, dx) - dot(dy, dy));
  float2 normal = float2(cos(angle), sin(angle));
  float3 near = getDifference(position, normal);

  // Non-maximum suppression along the normal.
  float3 center = frame.eval(position).rgb;
  float limit = PEAK_TOLERANCE * length(near);
  if (length(weighChroma(frame.eval(position + 2.0 * normal).rgb - center)) > limit) return NO_EDGE;
  if (length(weighChroma(frame.eval(position - 2.0 * normal).rgb - center)) > limit) return NO_EDGE;

  // Print and dots return to the paper's color within the radius. A soft shadow keeps changing.
  float persistence = dot(getDifference(position, STEP_RADIUS * normal), near) / dot(near, near);
  if (!(persistence > 0.4 && persistence < 2.0)) return NO_EDGE;

  return half4(saturate(contrast), fract(angle / PI), 0, 1);
}

half4 main(float2 position) {
  // Four bilinear samples give the 3x3 Sobel operator.
  float3 topLeft = frame.eval(position + float2(-0.5, -0.5)).rgb;
  float3 bottomRight = frame.eval(position + float2(0.5, 0.5)).rgb;
  float3 diagonal = weighChroma(bottomRight - topLeft);
  float3 antidiagonal = getDifference(position, float2(0.5, -0.5));
  float3 dx = diagonal + antidiagonal;
  float3 dy = diagonal - antidiagonal;
  float brightness = dot(topLeft + bottomRight, float3(1.0 / 6.0));
  float contrast = sqrt(dot(dx, dx) + dot(dy, dy)) / (brightness + BRIGHTNESS_OFFSET);
  // Skia's CPU backend skips an unused operand, but would still run the code after an early return.
  return contrast >= MIN_CONTRAST ? classifyGradient(position, dx, dy, contrast) : NO_EDGE;
}`;

/**
 * Marks the sharp steps between two colors in a reduced copy of `frame`. Red is the contrast of an
 * edge, and 0 elsewhere. Green is the angle of its normal, with 255 for 180°.
 */
export function computeEdgeMap(skia: SkiaApi, frame: SkImage): Bitmap {
  return withDisposal((track) => {
    const effect = skia.RuntimeEffect.Make(EDGE_SHADER_SOURCE);
    if (!effect) {
      throw new Error("Edge shader failed to compile");
    }
    track(effect);
    const size = scaleToLongSide(getImageSize(frame), EDGE_MAP_LONG_SIDE_PX);
    const frameShader = track(resizeImage(skia, frame, size)).makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
    );
    const edgeShader = track(effect.makeShaderWithChildren([], [track(frameShader)]));
    return readBitmap(track(renderShader(skia, size, edgeShader)));
  });
}
