"""The rules that the data files must satisfy beyond their schemas."""

from collections.abc import Collection, Iterator, Mapping, Sequence

from catalog.data_files import Violation
from catalog.schema import UNVERIFIED, Dose, Monograph, Preparation, Source, Statement
from catalog.vocabulary import Vocabulary


def find_violations(
    monograph: Monograph, vocabulary: Vocabulary, shared_sources: Mapping[str, Source]
) -> list[Violation]:
    return [
        *_check_names(monograph),
        *_check_sources(monograph, shared_sources),
        *_check_terms(monograph, vocabulary),
        *_check_toxicity(monograph),
        *_check_instructions("preparations", monograph.preparations, monograph, vocabulary),
        *_check_instructions("doses", monograph.doses, monograph, vocabulary),
        *_check_review(monograph),
    ]


def find_citation_violations(
    statements_by_field: Mapping[str, Statement], shared_sources: Mapping[str, Source]
) -> list[Violation]:
    """Check statements outside the monographs, which can cite only `shared_sources`."""
    return [
        violation
        for field, statement in statements_by_field.items()
        for violation in _check_keys(
            f"{field}.sources", statement.sources, shared_sources, "source"
        )
    ]


def _check_names(monograph: Monograph) -> Iterator[Violation]:
    is_single_word = " " not in monograph.scientific_name
    if is_single_word != (monograph.rank == "genus"):
        yield Violation("rank", f"{monograph.scientific_name!r} is not a {monograph.rank} name")
    for language_tag, names in monograph.local_names.items():
        if not names:
            yield Violation(
                f"local_names.{language_tag}", "no display name: add one or omit the tag"
            )


def _check_sources(
    monograph: Monograph, shared_sources: Mapping[str, Source]
) -> Iterator[Violation]:
    for source_id in monograph.literature.keys() & shared_sources.keys():
        yield Violation(f"literature.{source_id}", "the identifier is defined in sources.yaml")

    source_ids = monograph.literature.keys() | shared_sources.keys()
    for field, citations in monograph.list_citations():
        yield from _check_keys(f"{field}.sources", citations, source_ids, "source")
    for language_tag, names in monograph.local_names.items():
        field = f"local_names.{language_tag}"
        yield from _check_keys(field, names.values(), source_ids | {UNVERIFIED}, "source")


def _check_terms(monograph: Monograph, vocabulary: Vocabulary) -> Iterator[Violation]:
    conditions, parts = vocabulary.conditions, vocabulary.parts
    for index, use in enumerate(monograph.uses):
        yield from _check_keys(f"uses.{index}.conditions", use.conditions, conditions)
        yield from _check_keys(f"uses.{index}.parts", use.parts, parts)
    for index, preparation in enumerate(monograph.preparations):
        field = f"preparations.{index}"
        yield from _check_keys(f"{field}.conditions", preparation.conditions, conditions)
        yield from _check_keys(f"{field}.part", [preparation.part], parts)
        yield from _check_keys(f"{field}.method", [preparation.method], vocabulary.methods)
    for index, dose in enumerate(monograph.doses):
        yield from _check_keys(f"doses.{index}.conditions", dose.conditions, conditions)
        yield from _check_keys(f"doses.{index}.part", [dose.part], parts)
    for index, contraindication in enumerate(monograph.contraindications):
        field = f"contraindications.{index}.topic"
        yield from _check_keys(field, [contraindication.topic], vocabulary.contraindication_topics)
    for index, interaction in enumerate(monograph.interactions):
        field = f"interactions.{index}.drug_class"
        yield from _check_keys(field, [interaction.drug_class], vocabulary.drug_classes)


def _check_keys(
    field: str, keys: Collection[str], known_keys: Collection[str], kind: str = "vocabulary term"
) -> Iterator[Violation]:
    for key in keys:
        if key not in known_keys:
            yield Violation(field, f"unknown {kind} {key!r}")


def _check_toxicity(monograph: Monograph) -> Iterator[Violation]:
    toxicity = monograph.toxicity
    if toxicity == "low_risk" and monograph.safety_assessment is None:
        yield Violation("safety_assessment", "required when toxicity is 'low_risk'")
    if toxicity in ("low_risk", "not_documented") and monograph.hazards:
        yield Violation("toxicity", f"{toxicity!r} contradicts the hazards: use 'caution'")
    if toxicity == "poisonous" and not monograph.hazards:
        yield Violation("hazards", "at least one is required when toxicity is 'poisonous'")


def _check_instructions(
    field: str,
    instructions: Sequence[Preparation | Dose],
    monograph: Monograph,
    vocabulary: Vocabulary,
) -> Iterator[Violation]:
    if instructions and monograph.toxicity == "poisonous":
        yield Violation(field, "not allowed when toxicity is 'poisonous'")
    if instructions and monograph.rank == "genus":
        yield Violation(field, "not allowed when rank is 'genus'")
    for index, instruction in enumerate(instructions):
        for key in instruction.conditions:
            if key in vocabulary.conditions and vocabulary.conditions[key].needs_treatment:
                yield Violation(f"{field}.{index}.conditions", f"{key!r} has needs_treatment set")


def _check_review(monograph: Monograph) -> Iterator[Violation]:
    review = monograph.review
    if review.status == "clinically_reviewed" and not (review.reviewer and review.reviewed_on):
        yield Violation("review", "status 'clinically_reviewed' requires reviewer and reviewed_on")
