"""Turns monographs into localized text. Nothing in this package imports Django."""

from catalog.rendering.context import Bibliography, RenderContext
from catalog.rendering.plant import render_plant

__all__ = ["Bibliography", "RenderContext", "render_plant"]
