import pytest
from django.db import connection
from PIL import Image

from dev.testing import encode_image
from media.uploads import convert_upload


@pytest.mark.django_db(transaction=True)
def test_request_holds_no_database_connection_while_it_waits_for_the_decoder():
    connection.ensure_connection()

    convert_upload(encode_image(Image.new("RGB", (64, 64))))

    assert connection.connection is None
