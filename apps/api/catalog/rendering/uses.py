"""The uses section."""

from typing import Any

from catalog.loader import Catalog
from catalog.rendering.context import RenderContext, capitalize_first_letter, format_bullets
from catalog.schema import Monograph, Statement, Use


def render_uses(context: RenderContext) -> str:
    lines = [render_use(context, use) for use in context.monograph.uses]
    return format_bullets(lines) or context.translate_text(context.phrases.uses_not_documented)


def render_use(context: RenderContext, use: Use) -> str:
    """Return one line: the conditions, the text, its sources, the evidence level and notices."""
    detail = render_use_detail(context, use)
    text = f"{context.render_statement(use)} ({detail['evidenceLabel']}.)"
    if detail["treatmentNotice"]:
        text = f"{text} **{detail['treatmentNotice']}**"
    if source_ids := _list_notice_source_ids(context, use):
        text = context.append_citations(text, source_ids)
    return context.format_labelled_text(detail["title"], text)


def render_use_detail(context: RenderContext, use: Use) -> dict[str, Any]:
    title = context.join_labels(context.catalog.vocabulary.conditions, use.conditions)
    return {
        "title": capitalize_first_letter(title),
        "text": context.translate_text(use.text),
        "evidence": use.evidence,
        "evidenceLabel": context.translate_text(context.phrases.evidence[use.evidence]),
        "treatmentNotice": render_use_notice(context, use),
        "sourceNumbers": cite_use(context, use),
    }


def cite_use(context: RenderContext, use: Use) -> list[int]:
    """Return the source numbers of `use` and of its conditions' notices."""
    return context.cite_sources([*use.sources, *_list_notice_source_ids(context, use)])


def render_use_notice(context: RenderContext, use: Use) -> str | None:
    conditions = [context.catalog.vocabulary.conditions[key] for key in use.conditions]
    notices = []
    if context.monograph.toxicity == "poisonous":
        notices.append(context.phrases.record_not_advice)
    if any(condition.needs_treatment for condition in conditions):
        notices.append(context.phrases.needs_treatment)
    notices.extend(notice.text for notice in _list_condition_notices(context, use))
    return " ".join(map(context.translate_text, notices)) or None


def _list_condition_notices(context: RenderContext, use: Use) -> list[Statement]:
    conditions = (context.catalog.vocabulary.conditions[key] for key in use.conditions)
    return [condition.notice for condition in conditions if condition.notice]


def _list_notice_source_ids(context: RenderContext, use: Use) -> list[str]:
    notices = _list_condition_notices(context, use)
    return [source_id for notice in notices for source_id in notice.sources]


def list_offered_conditions(catalog: Catalog, monograph: Monograph) -> list[str]:
    """Return the keys of the self-care conditions for which the plant may be offered."""
    if monograph.toxicity == "poisonous":
        return []
    keys = dict.fromkeys(key for use in monograph.uses for key in use.conditions)
    return [key for key in keys if not catalog.vocabulary.conditions[key].needs_treatment]
