from pathlib import Path

from onnxruntime import InferenceSession, SessionOptions


def create_session(model_path: Path) -> InferenceSession:
    """Load an ONNX model that runs on the calling thread alone. Every model of the pipeline is loaded here."""
    options = SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    # Input sizes vary, and a memory pattern for each size would make the process grow.
    options.enable_mem_pattern = False
    # The text detector has subnormal weights, which triple its time on Intel processors. ONNX Runtime applies this
    # setting from the first session of the process only, so every session requests it.
    options.add_session_config_entry("session.set_denormal_as_zero", "1")
    return InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
