"""The safety section, contraindications, interactions and first aid."""

import hashlib
from typing import Any

from catalog.loader import VERSION_LENGTH
from catalog.rendering.context import (
    RenderContext,
    capitalize_first_letter,
    format_bullets,
    join_paragraphs,
)
from catalog.schema import Contraindication, Interaction, Monograph

# Every plant states either a warning or a lack of data for these contraindication topics.
REQUIRED_TOPICS = ("pregnancy", "breastfeeding", "children")
SAFETY_FIELDS = {
    "toxicity",
    "safety_assessment",
    "hazards",
    "contraindications",
    "interactions",
    "preparations",
    "doses",
}


def render_safety(context: RenderContext) -> str:
    """Return the toxicity, the hazards and the gaps. Contraindications are a separate list."""
    is_poisonous = context.monograph.toxicity == "poisonous"
    return join_paragraphs(
        render_toxicity(context),
        format_bullets(render_hazards(context)),
        render_missing_topics(context),
        # The summary's advice on combining would contradict the warning on a poisonous plant.
        "" if is_poisonous else render_interaction_summary(context),
    )


def render_toxicity(context: RenderContext) -> str:
    monograph = context.monograph
    toxicity = context.translate_text(context.phrases.toxicity[monograph.toxicity])
    if monograph.safety_assessment is None:
        return toxicity
    return f"{toxicity} {context.render_statement(monograph.safety_assessment)}"


def render_hazards(context: RenderContext) -> list[str]:
    return [context.render_statement(hazard) for hazard in context.monograph.hazards]


def render_missing_topics(context: RenderContext) -> str:
    """Name the `REQUIRED_TOPICS` that have no data. Empty when all of them have."""
    documented_topics = {item.topic for item in context.monograph.contraindications}
    missing_topics = [topic for topic in REQUIRED_TOPICS if topic not in documented_topics]
    if not missing_topics:
        return ""
    label = context.join_labels(context.catalog.vocabulary.contraindication_topics, missing_topics)
    text = context.translate_text(context.phrases.topics_not_documented)
    return context.format_labelled_text(label, text)


def render_contraindications(context: RenderContext) -> list[str]:
    """Return plain text lines, with prohibitions before cautions."""
    items = sorted(context.monograph.contraindications, key=lambda item: item.level == "caution")
    return [render_contraindication(context, item) for item in items]


def render_contraindication(context: RenderContext, contraindication: Contraindication) -> str:
    phrases, age = context.phrases, contraindication.under_age_years
    if contraindication.topic == "children" and age is not None:
        topic = context.format_phrase(phrases.children_under_age, age=age)
    else:
        topics = context.catalog.vocabulary.contraindication_topics
        topic = context.join_labels(topics, [contraindication.topic])
    level_phrase = phrases.contraindication_levels[contraindication.level]
    text = context.format_phrase(level_phrase, topic=capitalize_first_letter(topic))
    if contraindication.note:
        text = f"{text} {context.translate_text(contraindication.note)}"
    return context.append_citations(text, contraindication.sources)


def render_interaction_summary(context: RenderContext) -> str:
    interactions = [
        item for item in context.monograph.interactions if item.effect != "no_effect_found"
    ]
    if not interactions:
        return context.translate_text(context.phrases.interactions_not_documented)
    labels = context.join_labels(
        context.catalog.vocabulary.drug_classes, (item.drug_class for item in interactions)
    )
    text = context.format_phrase(context.phrases.interactions_documented, drug_classes=labels)
    return context.append_citations(text, (key for item in interactions for key in item.sources))


def render_interaction(context: RenderContext, interaction: Interaction) -> str:
    """Return one line: the drug class, the kind of effect, the text and its sources."""
    label = context.join_labels(context.catalog.vocabulary.drug_classes, [interaction.drug_class])
    effect = context.translate_text(context.phrases.interaction_effects[interaction.effect])
    text = context.render_statement(interaction)
    return context.format_labelled_text(f"{label} ({effect})", text)


def render_interaction_detail(context: RenderContext, interaction: Interaction) -> dict[str, Any]:
    label = context.join_labels(context.catalog.vocabulary.drug_classes, [interaction.drug_class])
    return {
        "drugClass": interaction.drug_class,
        "drugClassLabel": capitalize_first_letter(label),
        "effect": interaction.effect,
        "text": context.translate_text(interaction.text),
        "sourceNumbers": context.cite_sources(interaction.sources),
    }


def render_exposure_advice(context: RenderContext) -> str:
    """Return first aid for a poisonous plant, and an empty string for any other."""
    if context.monograph.toxicity != "poisonous":
        return ""
    return format_bullets(map(context.render_statement, context.phrases.first_aid))


def compute_safety_version(monograph: Monograph) -> str:
    """Hash the fields whose correction makes a saved result unsafe to rely on."""
    safety_data = monograph.model_dump_json(include=SAFETY_FIELDS, exclude_defaults=True)
    return hashlib.sha256(safety_data.encode()).hexdigest()[:VERSION_LENGTH]
