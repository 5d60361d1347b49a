"""The dot detector network."""

import keras
import tensorflow as tf
from keras import layers

NETWORK_NAME = "dot_network"
OUTPUT_LAYER_NAME = "output_logits"
# Input pixels for each output pixel, along one axis.
OUTPUT_STRIDE = 2
# The dot pitch in pixels that the network is most accurate at.
NOMINAL_DOT_PITCH = 11.0
# Output channels: detection logit, shading x, shading y and convexity logit.
OUTPUT_CHANNEL_COUNT = 4


def get_block_means(images: tf.Tensor, block_size: int) -> tf.Tensor:
    """Reduce `images` by `block_size`, averaging over a window of three blocks."""
    return tf.nn.avg_pool2d(tf.nn.avg_pool2d(images, block_size, block_size, "VALID"), 3, 1, "SAME")


def normalize_contrast(images: tf.Tensor) -> tf.Tensor:
    """Map grey levels to contrast that depends little on exposure, shadows and dot height."""
    size = images.shape[1:3]
    means = get_block_means(images, 8)
    differences = images - tf.image.resize(means, size)
    magnitudes = tf.abs(differences)
    # The limits keep ink and page edges from hiding dots, and blank paper from becoming noise.
    amplitudes = tf.nn.avg_pool2d(magnitudes, 8, 8, "VALID")
    amplitudes = tf.nn.avg_pool2d(tf.minimum(amplitudes, 0.08 * means), 5, 1, "SAME")
    scales = tf.image.resize(4 * amplitudes + 0.02 * means + 0.2, size)
    return 3 * differences / (magnitudes + scales)


def apply_convolution(
    features: tf.Tensor, channel_count: int, kernel_size: int = 3, stride: int = 1
) -> tf.Tensor:
    """ReLU6 bounds the activations, so that 8-bit quantization loses little."""
    return layers.Conv2D(channel_count, kernel_size, stride, "same", activation="relu6")(features)


def apply_residual_block(features: tf.Tensor) -> tf.Tensor:
    return features + apply_convolution(features, features.shape[-1])


def merge_context(features: tf.Tensor, context: tf.Tensor) -> tf.Tensor:
    """Add `context`, which has half the resolution, to `features`."""
    projected = layers.Conv2D(features.shape[-1], 1)(context)
    return features + layers.UpSampling2D(interpolation="bilinear")(projected)


def build_network() -> keras.Model:
    """Build a small U-Net whose receptive field spans several cells.

    The context separates a verso dot from the gap between two recto dots, which looks the same.
    """
    contrast = keras.Input((None, None, 1))
    stride_2 = apply_convolution(contrast, 16, 4, 2)
    stride_4 = apply_residual_block(apply_convolution(stride_2, 32, 4, 2))
    stride_8 = apply_residual_block(apply_convolution(stride_4, 48, 3, 2))
    stride_16 = apply_residual_block(apply_convolution(stride_8, 48, 3, 2))
    stride_8 = apply_residual_block(merge_context(stride_8, stride_16))
    stride_4 = apply_residual_block(merge_context(stride_4, stride_8))
    stride_4 = apply_convolution(apply_residual_block(stride_4), 48, 1)
    outputs = layers.Conv2D(4 * OUTPUT_CHANNEL_COUNT, 1, name=OUTPUT_LAYER_NAME)(stride_4)
    return keras.Model(contrast, outputs, name=NETWORK_NAME)


def predict_maps(network: keras.Model, images: tf.Tensor) -> tf.Tensor:
    """Return the output maps of grey `images`, whose sides are multiples of 16."""
    return tf.nn.depth_to_space(network(normalize_contrast(images)), 2)
