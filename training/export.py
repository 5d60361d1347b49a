"""Export trained weights as the app's .tflite model."""

import argparse
from collections.abc import Iterator
from pathlib import Path

import cv2
import keras
import numpy as np
import tensorflow as tf

from training.arrays import Array
from training.crops import crop_sample, degrade_image
from training.network import NETWORK_NAME, OUTPUT_LAYER_NAME, build_network, predict_maps
from training.peaks import extract_peaks
from training.rendered_samples import render_sample

# recognition/dots/modelFormat.ts declares the same input and output.
TILE_SIZE = 352
MAX_DOT_COUNT = 1536
CALIBRATION_TILE_COUNT = 12
LUMA_WEIGHTS = (0.299, 0.587, 0.114, 0.0)


class TileDetector(keras.Layer):
    """Maps one uint8 RGBA tile to the rows of `extract_peaks`."""

    def __init__(self, network: keras.Model) -> None:
        super().__init__()
        self.network = network

    def call(self, pixels: tf.Tensor) -> tf.Tensor:
        luma_kernel = tf.reshape(LUMA_WEIGHTS, (1, 1, 4, 1))
        grey = tf.nn.conv2d(tf.cast(pixels, tf.float32), luma_kernel, 1, "VALID")
        return extract_peaks(grey, predict_maps(self.network, grey), MAX_DOT_COUNT)


def generate_calibration_tiles() -> Iterator[list[Array]]:
    """Yield mosaics of rendered crops, from which the converter takes each activation's range."""
    rng = np.random.default_rng(0)
    for _ in range(CALIBRATION_TILE_COUNT):
        crops = [degrade_image(rng, crop_sample(rng, render_sample(rng)), 0.5) for _ in range(9)]
        mosaic = np.block([crops[:3], crops[3:6], crops[6:]]).astype(np.uint8)
        yield [cv2.cvtColor(cv2.resize(mosaic, (TILE_SIZE, TILE_SIZE)), cv2.COLOR_GRAY2RGBA)[None]]


def is_hidden_layer(tensor_name: str) -> bool:
    return NETWORK_NAME in tensor_name and OUTPUT_LAYER_NAME not in tensor_name


def convert_model(model: keras.Model) -> bytes:
    """Quantize the hidden layers to 8 bits, which is too coarse for logits and coordinates."""
    converter = tf.lite.TFLiteConverter.from_keras_model(model)
    tensors = tf.lite.Interpreter(model_content=converter.convert()).get_tensor_details()
    float_nodes = [tensor["name"] for tensor in tensors if not is_hidden_layer(tensor["name"])]
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.representative_dataset = generate_calibration_tiles
    debugger = tf.lite.experimental.QuantizationDebugger(
        converter=converter,
        debug_dataset=generate_calibration_tiles,
        debug_options=tf.lite.experimental.QuantizationDebugOptions(denylisted_nodes=float_nodes),
    )
    return bytes(debugger.get_nondebug_quantized_model())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("weights", type=Path)
    parser.add_argument("output_model", type=Path)
    arguments = parser.parse_args()

    network = build_network()
    network.load_weights(arguments.weights)
    pixels = keras.Input((TILE_SIZE, TILE_SIZE, 4), batch_size=1, dtype="uint8")
    model = keras.Model(pixels, TileDetector(network)(pixels))
    arguments.output_model.write_bytes(convert_model(model))


if __name__ == "__main__":
    main()
