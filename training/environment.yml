name: interline-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.11
  - tensorflow-cpu=2.19
  - keras=3
  - numpy
  - scipy
  - py-opencv
