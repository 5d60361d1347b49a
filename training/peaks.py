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


def extract_peaks(maps: tf.Tensor, peak_count: int) -> tf.Tensor:
    """Return rows of (x, y, confidence, shading x, shading y, convexity), most confident first.

    `maps` is a batch of one. The centre of the top left input pixel is at (0.5, 0.5).
    """
    logits = maps[..., :1]
    peak_logits = tf.reshape(tf.where(find_local_maxima(logits), logits, SUPPRESSED_LOGIT), [-1])
    top_logits, indices = tf.math.top_k(peak_logits, peak_count)

    column_count = maps.shape[2]
    map_points = tf.cast(tf.stack([indices % column_count, indices // column_count], 1), tf.float32)
    moments = tf.gather(tf.reshape(get_peak_moments(logits), [-1, 3]), indices)
    points = (map_points + 0.5 + moments[:, :2] / (moments[:, 2:] + 1e-6)) * OUTPUT_STRIDE
    outputs = tf.gather(tf.reshape(maps, [-1, OUTPUT_CHANNEL_COUNT]), indices)
    return tf.concat([points, tf.sigmoid(top_logits)[:, None], outputs[:, 1:]], axis=1)
