"""The training losses."""

import tensorflow as tf

from training.targets import Targets

LOSS_WEIGHTS = {"heatmap": 0.07, "peak": 1.0, "shading": 0.5, "convexity": 0.2}
# Losses are sums divided by this many dots a crop, so sparse crops do not weigh more.
NOMINAL_DOT_COUNT = 30
CROSS_LIGHT_PENALTY = 0.02


def get_heatmap_loss(logits: tf.Tensor, targets: Targets) -> tf.Tensor:
    """Shape one peak over each dot. Its flat top leaves the height to the peak loss."""
    labels = tf.minimum(1.5 * targets.heatmaps, 1)
    losses = tf.nn.sigmoid_cross_entropy_with_logits(labels, logits[..., 0])
    return tf.reduce_sum(targets.heatmap_weights * losses)


def get_peak_loss(logits: tf.Tensor, targets: Targets) -> tf.Tensor:
    """Make the height of a local maximum the log-odds that it is a dot."""
    local_maxima = tf.nn.max_pool2d(logits, 3, 1, "SAME")[..., 0]
    dot_logits = tf.gather_nd(local_maxima, targets.dot_indices)
    is_false_peak = (logits[..., 0] >= local_maxima) & (targets.background_masks > 0)
    false_logits = tf.boolean_mask(logits[..., 0], is_false_peak)
    missed_loss = tf.reduce_sum(targets.certainties * tf.nn.softplus(-dot_logits))
    return missed_loss + tf.reduce_sum(tf.nn.softplus(false_logits))


def get_side_loss(recto_logits: tf.Tensor, sides: tf.Tensor) -> tf.Tensor:
    return tf.reduce_sum(tf.abs(sides) * tf.nn.softplus(-sides * recto_logits))


def get_shading_loss(shading: tf.Tensor, targets: Targets) -> tf.Tensor:
    """Make the shading vector's component toward the light the log-odds of a recto dot."""
    light = targets.light_vectors
    along_light = tf.reduce_sum(shading * light, axis=1)
    across_light = shading[:, 0] * light[:, 1] - shading[:, 1] * light[:, 0]
    penalty = CROSS_LIGHT_PENALTY * tf.reduce_sum(targets.certainties * across_light**2)
    return get_side_loss(along_light, targets.sides) + penalty


def get_losses(maps: tf.Tensor, targets: Targets) -> dict[str, tf.Tensor]:
    logits = maps[..., :1]
    dot_outputs = tf.gather_nd(maps, targets.dot_indices)
    sums = {
        "heatmap": get_heatmap_loss(logits, targets),
        "peak": get_peak_loss(logits, targets),
        "shading": get_shading_loss(dot_outputs[:, 1:3], targets),
        "convexity": get_side_loss(dot_outputs[:, 3], targets.sides * targets.certainties),
    }
    dot_count = NOMINAL_DOT_COUNT * maps.shape[0]
    return {name: LOSS_WEIGHTS[name] * total / dot_count for name, total in sums.items()}
