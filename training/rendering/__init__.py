"""A renderer of embossed pages, for training crops and test pages."""
