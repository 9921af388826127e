"""The preparation and dosage sections. Both are empty for a poisonous plant."""

from collections.abc import Sequence

from catalog.rendering.context import RenderContext, format_bullets, join_paragraphs
from catalog.schema import Dose, Preparation, Text


def render_preparation(context: RenderContext) -> str:
    if context.monograph.toxicity == "poisonous":
        return ""
    preparations = context.monograph.preparations
    return _render_instructions(context, preparations, context.phrases.preparation_not_documented)


def render_dosage(context: RenderContext) -> str:
    if context.monograph.toxicity == "poisonous":
        return ""
    return join_paragraphs(
        _render_instructions(context, context.monograph.doses, context.phrases.dose_not_documented),
        f"**{context.translate_text(context.phrases.adults_only)}**",
    )


def render_instruction(context: RenderContext, instruction: Preparation | Dose) -> str:
    """Return one line, labelled with the plant part and the route that it applies to."""
    part = context.join_labels(context.catalog.vocabulary.parts, [instruction.part])
    route = context.translate_text(context.phrases.routes[instruction.route])
    return context.format_labelled_text(f"{part}, {route}", context.render_statement(instruction))


def _render_instructions(
    context: RenderContext, instructions: Sequence[Preparation | Dose], empty_phrase: Text
) -> str:
    if instructions:
        return format_bullets(render_instruction(context, item) for item in instructions)
    is_genus = context.monograph.rank == "genus"
    return join_paragraphs(
        context.translate_text(empty_phrase),
        context.translate_text(context.phrases.species_required) if is_genus else "",
    )
