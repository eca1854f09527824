"""Writes the ONNX models that the relay runs."""

from pathlib import Path

import torch
from encoders import GLOVE_SIZE
from onnxruntime.quantization import quantize_dynamic
from torch import Tensor, nn


def export_model(model: nn.Module, sample_inputs: dict[str, Tensor], path: Path) -> None:
    dynamic_axes = {
        name: {0: "sentences", 1: "tokens"} if name in ("vectors", "tokens") else {0: "sentences"}
        for name in [*sample_inputs, "outputs"]
    }
    torch.onnx.export(
        model.eval(),
        tuple(sample_inputs.values()),
        path,
        input_names=list(sample_inputs),
        output_names=["outputs"],
        dynamic_axes=dynamic_axes,
        dynamo=False,
    )


def export_encoder(encoder: nn.Module, directory: Path) -> None:
    sample_inputs = {
        "vectors": torch.zeros(1, 8, GLOVE_SIZE),
        "tokens": torch.zeros(1, 8, 3, dtype=torch.int32),
        "lengths": torch.ones(1, dtype=torch.int32),
    }
    path = directory / "encoder.onnx"
    export_model(encoder, sample_inputs, path)
    # The embedding tables are large, and need only eight bits.
    quantize_dynamic(path, path, op_types_to_quantize=["Gather"])
