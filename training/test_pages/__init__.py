"""The rendered pages that the tests and the evaluation read."""
