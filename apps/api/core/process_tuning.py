"""Settings of the interpreter for a process that serves requests or tasks."""

import gc

from threadpoolctl import threadpool_limits

# At the default of 700 new objects, one list request starts several collections. At 20,000 they
# take as long in all as at this value, but each pauses a request for as long as a list takes.
COLLECTION_THRESHOLD = 2_000


def tune_process() -> None:
    """Call once, after the models are loaded."""
    # Each process has one core. NumPy's extra threads would spin on the cores of the others.
    threadpool_limits(1)
    # Otherwise every full collection pauses a request to traverse the catalog and the lexicons.
    gc.collect()
    gc.freeze()
    gc.set_threshold(COLLECTION_THRESHOLD)
