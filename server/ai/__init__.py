"""The photo pipeline, listing text, prices and reply suggestions. This package imports no Django."""

import os

# ONNX Runtime and OpenBLAS read these variables once, when they are loaded.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
# The workers run one process for each core, and the idle threads of NumPy's matrix products spin.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
