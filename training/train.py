"""Train the dot detector, and write its weights at every checkpoint."""

import argparse
import time
from collections.abc import Callable
from pathlib import Path

import keras
import numpy as np
import tensorflow as tf

from training.batches import BATCH_SIZE, generate_batches
from training.crops import CROP_SIZE
from training.losses import get_losses
from training.network import build_network, predict_maps
from training.optimizer import KernelMuon
from training.photos import BRAILLE_SET_NAMES, PRINT_SET_NAME, load_print_samples, load_samples
from training.targets import MAP_SIZE, Targets

CHECKPOINT_STEP_COUNT = 500
WARMUP_STEP_COUNT = 100
WEIGHT_DECAY = 0.03
MAP_SPEC = tf.TensorSpec((BATCH_SIZE, MAP_SIZE, MAP_SIZE))
BATCH_SIGNATURE = (
    tf.TensorSpec((BATCH_SIZE, CROP_SIZE, CROP_SIZE, 1)),
    Targets(
        heatmaps=MAP_SPEC,
        heatmap_weights=MAP_SPEC,
        background_masks=MAP_SPEC,
        dot_indices=tf.TensorSpec((None, 3), tf.int32),
        certainties=tf.TensorSpec((None,)),
        sides=tf.TensorSpec((None,)),
        light_vectors=tf.TensorSpec((None, 2)),
    ),
)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_weights", type=Path, help="a path that ends in .weights.h5")
    parser.add_argument("--labels", type=Path, help="output directory of training.label_photos")
    parser.add_argument("--initial-weights", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--learning-rate", type=float, default=0.004)
    parser.add_argument("--seed", type=int, default=1)
    return parser.parse_args()


def create_dataset(
    data_directory: Path, label_directory: Path | None, seed: int
) -> tf.data.Dataset:
    photo_sets = {PRINT_SET_NAME: load_print_samples(data_directory)}
    if label_directory:
        photo_sets |= {name: load_samples(label_directory / name) for name in BRAILLE_SET_NAMES}
    return tf.data.Dataset.from_generator(
        lambda: generate_batches(np.random.default_rng(seed), photo_sets),
        output_signature=BATCH_SIGNATURE,
    ).prefetch(4)


def create_training_step(
    network: keras.Model, learning_rate: float, step_count: int
) -> Callable[[tf.Tensor, Targets], dict[str, tf.Tensor]]:
    schedule = keras.optimizers.schedules.CosineDecay(
        initial_learning_rate=0.0,
        decay_steps=step_count - WARMUP_STEP_COUNT,
        alpha=0.01,
        warmup_target=learning_rate,
        warmup_steps=WARMUP_STEP_COUNT,
    )
    kernels = [weight for weight in network.trainable_weights if weight.ndim > 1]
    biases = [weight for weight in network.trainable_weights if weight.ndim == 1]
    kernel_optimizer = KernelMuon(learning_rate=schedule, weight_decay=WEIGHT_DECAY)
    bias_optimizer = keras.optimizers.Adam(schedule)

    def run_step(images: tf.Tensor, targets: Targets) -> dict[str, tf.Tensor]:
        with tf.GradientTape() as tape:
            losses = get_losses(predict_maps(network, images), targets)
            total_loss = tf.add_n(list(losses.values()))
        kernel_gradients, bias_gradients = tape.gradient(total_loss, [kernels, biases])
        kernel_optimizer.apply(kernel_gradients, kernels)
        bias_optimizer.apply(bias_gradients, biases)
        return losses

    return tf.function(run_step, input_signature=BATCH_SIGNATURE)


def main() -> None:
    arguments = parse_arguments()
    keras.utils.set_random_seed(arguments.seed)
    network = build_network()
    if arguments.initial_weights:
        network.load_weights(arguments.initial_weights)
    run_step = create_training_step(network, arguments.learning_rate, arguments.steps)
    dataset = create_dataset(arguments.data_directory, arguments.labels, arguments.seed)
    arguments.output_weights.parent.mkdir(parents=True, exist_ok=True)

    start_time = time.monotonic()
    history = []
    for step, (images, targets) in enumerate(dataset.take(arguments.steps), start=1):
        history.append({name: float(loss) for name, loss in run_step(images, targets).items()})
        if step % CHECKPOINT_STEP_COUNT == 0 or step == arguments.steps:
            network.save_weights(arguments.output_weights)
            means = (f"{name} {np.mean([row[name] for row in history]):.4f}" for name in history[0])
            print(f"step {step}, {time.monotonic() - start_time:.0f} s:", *means, flush=True)
            history.clear()


if __name__ == "__main__":
    main()
