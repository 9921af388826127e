"""Settings of the interpreter for a process that serves requests or tasks."""

import gc

from threadpoolctl import threadpool_limits


def tune_process() -> None:
    """Call once, after the models are loaded."""
    # Each process has one core. NumPy's extra threads would spin on the cores of the others.
    threadpool_limits(1)
    # Otherwise every full collection pauses a request to traverse the catalog and the lexicons.
    gc.collect()
    gc.freeze()
