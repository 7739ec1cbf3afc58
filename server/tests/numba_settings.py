"""A pytest plugin that makes compiled code raise IndexError where it would read foreign memory."""

import os
from pathlib import Path

os.environ["NUMBA_BOUNDSCHECK"] = "1"
# Numba's cache does not distinguish code that was compiled with these checks.
os.environ["NUMBA_CACHE_DIR"] = str(Path(__file__).parent / "__pycache__" / "numba")
