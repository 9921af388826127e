"""Rewrites the published TFLite classifier as a float32 feature extractor.

The published model has uint8 tensors, a fixed input size and no embedding output. The float32
graph runs faster on XNNPACK and accepts any input size.
"""

from dataclasses import dataclass
from typing import Any

import numpy as np
from ai_edge_litert.schema_py_generated import ActivationFunctionType, TensorType
from ai_edge_litert.tools import flatbuffer_utils

from scans.identification.types import FloatArray

FEATURE_MAP_NAME = b"module/MobilenetV2/Conv_1/Relu6"
LOGITS_NAME = b"module/Logits/BiasAdd"
INTEGER_TYPES = {TensorType.UINT8: np.uint8, TensorType.INT32: np.int32}


@dataclass(frozen=True)
class ConvertedModel:
    # A TFLite model whose only output is the last feature map.
    feature_extractor: bytes
    # The classification layer, with one row for each label.
    logit_weights: FloatArray
    logit_biases: FloatArray


def convert_model(tflite_content: bytes) -> ConvertedModel:
    # The generated schema types make every field optional.
    model: Any = flatbuffer_utils.convert_bytearray_to_object(bytearray(tflite_content))
    graph = model.subgraphs[0]
    for tensor in graph.tensors:
        _dequantize_tensor(tensor, model.buffers[tensor.buffer])

    output_names = [graph.tensors[operator.outputs[0]].name for operator in graph.operators]
    for operator, output_name in zip(graph.operators, output_names, strict=True):
        # The quantized graph implements ReLU6 by the output's range, which float32 lacks.
        if output_name.endswith(b"Relu6"):
            operator.builtinOptions.fusedActivationFunction = ActivationFunctionType.RELU6

    logit_operator = graph.operators[output_names.index(LOGITS_NAME)]
    weights, biases = (
        model.buffers[graph.tensors[tensor_index].buffer].data.view(np.float32)
        for tensor_index in logit_operator.inputs[1:]
    )
    graph.operators = graph.operators[: output_names.index(FEATURE_MAP_NAME) + 1]
    graph.outputs = graph.operators[-1].outputs
    feature_extractor = bytes(flatbuffer_utils.convert_object_to_bytearray(model))
    return ConvertedModel(feature_extractor, weights.reshape(len(biases), -1), biases)


def _dequantize_tensor(tensor: Any, buffer: Any) -> None:
    if buffer.data is not None and len(buffer.data):
        integers = np.frombuffer(buffer.data, INTEGER_TYPES[tensor.type])
        values = (integers - tensor.quantization.zeroPoint) * tensor.quantization.scale
        buffer.data = values.astype(np.float32).view(np.uint8)
    tensor.type = TensorType.FLOAT32
    tensor.quantization = None
