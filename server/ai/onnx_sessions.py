from functools import cache
from pathlib import Path

import onnxruntime
from onnxruntime import InferenceSession, OrtAllocatorType, OrtArenaCfg, OrtMemoryInfo, OrtMemType, SessionOptions


@cache
def register_shared_arena() -> None:
    """The models run one after another, so one arena holds the working memory of them all."""
    memory_info = OrtMemoryInfo("Cpu", OrtAllocatorType.ORT_ARENA_ALLOCATOR, 0, OrtMemType.DEFAULT)
    onnxruntime.create_and_register_allocator(memory_info, OrtArenaCfg({}))


def create_session(model_path: Path) -> InferenceSession:
    """Load an ONNX model that runs on the calling thread alone. Every model of the pipeline is loaded here."""
    register_shared_arena()
    options = SessionOptions()
    options.add_session_config_entry("session.use_env_allocators", "1")
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    # Input sizes vary, and a memory pattern for each size would make the process grow.
    options.enable_mem_pattern = False
    # The text detector has subnormal weights, which triple its time on Intel processors. ONNX Runtime applies this
    # setting from the first session of the process only, so every session requests it.
    options.add_session_config_entry("session.set_denormal_as_zero", "1")
    return InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
