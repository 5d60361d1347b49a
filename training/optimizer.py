"""Muon for convolution kernels. The Keras implementation covers dense layers only."""

import keras
import tensorflow as tf

MOMENTUM = 0.95
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 5
# Root mean square of an update, relative to the learning rate. It matches that of Adam.
UPDATE_RMS = 0.2


def orthogonalize_matrix(matrix: tf.Tensor) -> tf.Tensor:
    """Move each singular value of `matrix` close to 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix /= tf.norm(matrix) + 1e-7
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = tf.matmul(matrix, matrix, transpose_a=True)
        matrix = linear * matrix + matrix @ (cubic * gram + quintic * gram @ gram)
    return matrix


class KernelMuon(keras.optimizers.Optimizer):
    """Nesterov momentum, orthogonalized over each kernel's output channels."""

    def build(self, variables: list[keras.Variable]) -> None:
        super().build(variables)
        self.momentums = self.add_optimizer_variables(variables, "momentum")

    def update_step(
        self, gradient: tf.Tensor, variable: keras.Variable, learning_rate: tf.Tensor
    ) -> None:
        momentum = self.momentums[self._get_variable_index(variable)]
        self.assign(momentum, MOMENTUM * momentum + gradient)
        matrix = tf.reshape(gradient + MOMENTUM * momentum, (-1, variable.shape[-1]))
        update = orthogonalize_matrix(matrix) * UPDATE_RMS * max(matrix.shape) ** 0.5
        self.assign_sub(variable, learning_rate * tf.reshape(update, variable.shape))
