import pytest

from advisor.engine import create_model
from advisor.engine.guard import GuardedModel
from advisor.engine.parsing.parser import get_parser
from advisor.evaluation.cases import Conversation
from advisor.evaluation.replay import build_request
from catalog.loader import get_catalog


@pytest.fixture(scope="session")
def catalog():
    return get_catalog()


@pytest.fixture(scope="session")
def parser(catalog):
    return get_parser(catalog)


@pytest.fixture(scope="session")
def advisor(parser):
    return GuardedModel(create_model(), parser)


@pytest.fixture(scope="session")
def send_messages(advisor):
    """Return the reply to the last of `messages`, sent in one thread."""

    def send_thread(*messages, language="en", last_scanned_plant=None):
        conversation = Conversation(
            language=language,
            previousMessages=messages[:-1],
            message=messages[-1],
            lastScannedPlant=last_scanned_plant,
        )
        return advisor.generate_reply(build_request(advisor, conversation))

    return send_thread
