"""Conversion of the network's output maps to a list of dots, inside the graph."""

import numpy as np
import tensorflow as tf

from training.network import OUTPUT_CHANNEL_COUNT, OUTPUT_STRIDE

SUPPRESSED_LOGIT = -100.0


def get_peak_moments(logits: tf.Tensor) -> tf.Tensor:
    """Return the x moment, y moment and mass of the probability around each pixel."""
    y, x = np.mgrid[-1:2, -1:2]
    kernel = np.stack([x, y, np.ones((3, 3))], axis=-1)[:, :, None, :].astype(np.float32)
    return tf.nn.conv2d(tf.sigmoid(logits), kernel, 1, "SAME")


def find_local_maxima(logits: tf.Tensor) -> tf.Tensor:
    """Quantized logits tie often, so each pixel of a 3x3 window gets a distinct, tiny offset."""
    y, x = np.indices(logits.shape[1:3])
    ranks = logits + (1e-4 * (y % 3 * 3 + x % 3))[None, :, :, None].astype(np.float32)
    return ranks >= tf.nn.max_pool2d(ranks, 3, 1, "SAME")


def get_local_extremes(images: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
    """Return the darkest and the brightest grey level within a dot's width of each map pixel."""
    reduced = tf.nn.avg_pool2d(images, OUTPUT_STRIDE, OUTPUT_STRIDE, "VALID")
    return -tf.nn.max_pool2d(-reduced, 3, 1, "SAME"), tf.nn.max_pool2d(reduced, 3, 1, "SAME")


def extract_peaks(images: tf.Tensor, maps: tf.Tensor, peak_count: int) -> tf.Tensor:
    """Return rows of (x, y, logit, shading x, shading y, convexity, contrast), highest logit first.

    `images` and `maps` are batches of one. The center of the top left image pixel is (0.5, 0.5).
    """
    # The converter would quantize a slice here, so a convolution selects the first channel.
    selector = tf.reshape(tf.one_hot(0, OUTPUT_CHANNEL_COUNT), (1, 1, -1, 1))
    logits = tf.nn.conv2d(maps, selector, 1, "VALID")
    peak_logits = tf.reshape(tf.where(find_local_maxima(logits), logits, SUPPRESSED_LOGIT), [-1])
    _, indices = tf.math.top_k(peak_logits, peak_count)

    def gather_rows(values: tf.Tensor) -> tf.Tensor:
        return tf.gather(tf.reshape(values, [-1, values.shape[-1]]), indices)

    column_count = maps.shape[2]
    map_points = tf.cast(tf.stack([indices % column_count, indices // column_count], 1), tf.float32)
    moments = gather_rows(get_peak_moments(logits))
    points = (map_points + 0.5 + moments[:, :2] / (moments[:, 2:] + 1e-6)) * OUTPUT_STRIDE
    darkest, brightest = (gather_rows(levels) for levels in get_local_extremes(images))
    return tf.concat(
        [points, gather_rows(maps), (brightest - darkest + 1) / (brightest + 8)], axis=1
    )
