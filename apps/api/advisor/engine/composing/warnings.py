"""A plant's warnings for the pregnancy, child, disease or medicine that the thread states."""

from collections.abc import Sequence

from advisor.engine import retrieval
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.question import Question
from catalog.rendering.context import format_bullets
from catalog.rendering.safety import render_contraindication, render_interaction, render_toxicity
from catalog.schema import Monograph


def render_personal_warnings(
    writer: ReplyWriter, question: Question, plant: Monograph
) -> list[str]:
    topics = [*question.groups, *retrieval.list_contraindication_topics(question.stated_diseases)]
    context = writer.create_context(plant)
    interactions = retrieval.find_interactions(plant, question.stated_drug_classes)
    return [
        *render_topic_warnings(writer, plant, topics),
        *(render_interaction(context, item) for item in interactions),
    ]


def render_topic_warnings(
    writer: ReplyWriter, plant: Monograph, topics: Sequence[str]
) -> list[str]:
    """Return a line for each contraindication topic: its warning, or that it is not documented."""
    if plant.toxicity == "poisonous":
        return []
    context = writer.create_context(plant)
    items = retrieval.find_contraindications(plant, topics)
    lines = [render_contraindication(context, item) for item in items]
    if missing := [topic for topic in topics if all(item.topic != topic for item in items)]:
        label = context.join_labels(writer.catalog.vocabulary.contraindication_topics, missing)
        text = writer.translate_text(context.phrases.topics_not_documented)
        lines.append(context.format_labelled_text(label, text))
    return lines


def render_interactions(writer: ReplyWriter, question: Question, plant: Monograph) -> list[str]:
    context, name = writer.create_context(plant), writer.format_plant(plant)
    if plant.toxicity == "poisonous":
        return [f"{name}. {render_toxicity(context)}"]
    asked = question.drug_classes or retrieval.list_drug_classes(question.diseases)
    if not asked:
        key = "interactions" if plant.interactions else "interactions_unknown"
        lines = (render_interaction(context, item) for item in plant.interactions)
        return [writer.format_phrase(key, plant=name), format_bullets(lines)]
    interactions = retrieval.find_interactions(plant, asked)
    adverse = [key for key in asked if retrieval.has_adverse_interaction(plant, [key])]
    studied = [item.drug_class for item in interactions if item.drug_class not in adverse]
    unknown = [key for key in asked if key not in adverse and key not in studied]
    verdicts = {"interaction_found": adverse, "interaction_unknown": unknown, "no_effect": studied}
    interactions += retrieval.find_interactions(plant, retrieval.GENERAL_DRUG_CLASSES - set(asked))
    return [
        *(
            writer.format_phrase(phrase, plant=name, terms=writer.join_drug_classes(keys))
            for phrase, keys in verdicts.items()
            if keys
        ),
        format_bullets(render_interaction(context, item) for item in interactions),
    ]
