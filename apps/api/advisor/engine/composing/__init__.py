"""Writes replies from catalog facts and the fixed phrases in `data/`."""
