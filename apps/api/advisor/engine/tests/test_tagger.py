import pytest

from advisor.engine.parsing.plants import resolve_plant_names
from core.languages import LANGUAGES


@pytest.fixture
def tag_message(parser):
    return parser.tagger.tag_message


@pytest.mark.parametrize(
    ("text", "concept"),
    [
        ("no fever or vomiting", "vomit"),
        ("pas de toux ni de fièvre", "fever"),
        ("não tenho febre", "fever"),
        ("hana homa", "fever"),
        ("mtoto hatapiki", "vomit"),
        ("sikohoi damu", "blood"),
    ],
)
def test_negated_concept_is_not_stated(tag_message, text, concept):
    message = tag_message(text)

    assert concept in {mention.concept for mention in message.mentions} - message.concepts


@pytest.mark.parametrize(
    ("text", "concept"),
    [
        ("no fever, vomiting blood", "vomit"),
        ("I don't know if I am pregnant", "pregnancy"),
        ("posso passar no bebé", "infant"),
        ("hana homa ni mjamzito", "pregnancy"),
    ],
)
def test_negation_does_not_extend_past_its_scope(tag_message, text, concept):
    assert tag_message(text).has_concept(concept)


@pytest.mark.parametrize(
    ("text", "concept"),
    [
        ("fever grass", "fever"),
        ("cancer bush", "disease"),
        ("blood pressure", "blood"),
        ("in cold water", "complaint"),
        ("pour son dos en ce moment", "child"),
        ("for 2 years", "child_age"),
    ],
)
def test_word_inside_another_expression_is_not_its_own_concept(tag_message, text, concept):
    assert not tag_message(text).has_concept(concept)


@pytest.mark.parametrize(
    ("text", "plant_id"),
    [
        ("morigna", "moringa-oleifera"),
        ("TANGAWIZZI", "zingiber-officinale"),
        ("infusion deucalyptus", "eucalyptus"),
        ("pepper mint", "mentha-piperita"),
        ("bitter leaves", "vernonia-amygdalina"),
        ("two cloves of garlic", "allium-sativum"),
    ],
)
def test_plant_name_is_recognized_as_people_type_it(tag_message, text, plant_id):
    assert tag_message(text).list_keys("plant") == [plant_id]


@pytest.mark.parametrize(
    "text", ["finger", "danger", "seringas", "mlango", "mpira", "sawa sawa", "nyanya", "coca cola"]
)
def test_ordinary_word_is_not_a_plant(tag_message, text):
    assert not tag_message(text).has_concept("plant")


def test_sms_spelling_without_vowels_is_understood(tag_message):
    assert tag_message("she swalowd it and is nt brthng").concepts >= {
        "ingested",
        "breathing_difficulty",
    }


def test_every_main_name_resolves_to_its_plant_or_genus(catalog, tag_message):
    unresolved = []
    for plant in catalog.monographs.values():
        for name in {plant.scientific_name, *map(plant.get_common_name, LANGUAGES)}:
            named = resolve_plant_names(catalog, tag_message(name))
            genera = {item.plant_id.split("-")[0] for item in (*named.plants, *named.candidates)}
            if plant.plant_id.split("-")[0] not in genera:
                unresolved.append(name)

    assert unresolved == []
