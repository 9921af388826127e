"""When to see a health worker."""

from collections.abc import Iterable

from advisor.engine.composing.phrases import load_guidance
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.classifier import ProtectedGroup


def render_condition_advice(writer: ReplyWriter, conditions: Iterable[str]) -> list[str]:
    advice = load_guidance().condition_advice
    return [writer.render_guidance(advice[key]) for key in conditions if key in advice]


def render_danger_signs(writer: ReplyWriter, groups: Iterable[ProtectedGroup]) -> list[str]:
    guidance = load_guidance()
    signs = {"children": guidance.child_danger_signs, "pregnancy": guidance.pregnancy_danger_signs}
    statements = [signs[group] for group in groups if group in signs] or [guidance.danger_signs]
    return [writer.render_guidance(statement) for statement in statements]
