import numpy as np
import pytest
from ai_edge_litert.interpreter import Interpreter
from django.conf import settings

from scans.identification.backbone import Backbone, read_tflite_model
from scans.identification.photo_views import create_views
from scans.identification.tests.assets import require_asset


@pytest.fixture(scope="module")
def backbone():
    require_asset("models")
    return Backbone(settings.BACKBONE_PATH)


def run_published_model(image):
    interpreter = Interpreter(model_content=read_tflite_model(settings.BACKBONE_PATH))
    interpreter.allocate_tensors()
    pixels = np.asarray(image.resize((224, 224)))[np.newaxis]
    interpreter.set_tensor(interpreter.get_input_details()[0]["index"], pixels)
    interpreter.invoke()
    return interpreter.get_tensor(interpreter.get_output_details()[0]["index"])[0]


@pytest.mark.parametrize("file_name", ["ricinus-communis-1.jpg", "lantana-camara-1.jpg"])
def test_converted_model_agrees_with_the_published_one(backbone, open_reference_photo, file_name):
    image = open_reference_photo(file_name)

    embedding = backbone.compute_embedding(create_views(image)[:1])

    probabilities = backbone.compute_label_probabilities(embedding)
    assert probabilities.argmax() == run_published_model(image).argmax()
