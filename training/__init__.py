"""Training and export of the dot detector."""
