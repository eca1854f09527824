"""Reads the files that example-directory.ts wrote."""

import json
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from encoders import GLOVE_SIZE
from torch import Tensor

# Each token is its GloVe rank, its word index and its tag index.
Sentence = np.ndarray


def read_rows(path: Path) -> Iterator[dict]:
    with path.open(encoding="utf-8") as file:
        yield from map(json.loads, file)


def create_sentence(tokens: list[list[int]]) -> Sentence:
    return np.array(tokens, np.int32)


def read_glove_vectors(directory: Path) -> Tensor:
    """The last row is zero, so that a rank of -1 selects no vector."""
    vectors = torch.from_numpy(np.fromfile(directory / "glove.f32", np.float32))
    return torch.cat([vectors.view(-1, GLOVE_SIZE), torch.zeros(1, GLOVE_SIZE)])


def pad_sentences(
    sentences: list[Sentence], glove_vectors: Tensor
) -> tuple[Tensor, Tensor, Tensor]:
    """Returns the arguments of an encoder."""
    rows = [torch.from_numpy(sentence) for sentence in sentences]
    tokens = torch.nn.utils.rnn.pad_sequence(rows, batch_first=True)
    return glove_vectors[tokens[..., 0]], tokens, torch.tensor([len(row) for row in rows])
