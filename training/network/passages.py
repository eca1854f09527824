"""Divides the labelled conversations into the batches of all epochs."""

import random
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

import torch
from examples import Sentence, create_sentence, read_rows
from torch import Tensor

PASSAGE_LENGTH = 32
MIN_BATCH_SENTENCE_COUNT = 256


@dataclass
class Passage:
    """Consecutive sentences, each with a row of `features` and of `targets`."""

    sentences: list[Sentence]
    features: Tensor
    targets: Tensor


def read_conversations(path: Path) -> list[Passage]:
    return [
        Passage(
            [create_sentence(tokens) for tokens in row["sentences"]],
            torch.tensor(row["features"], dtype=torch.float32),
            torch.tensor(row["targets"], dtype=torch.float32),
        )
        for row in read_rows(path)
    ]


def split_passage(passage: Passage) -> list[Passage]:
    """The boundaries differ on each call, so every sentence is seen with its context."""
    length = len(passage.sentences)
    margin = PASSAGE_LENGTH // 2
    first_boundary = margin + random.randrange(PASSAGE_LENGTH)
    boundaries = [0, *range(first_boundary, length - margin, PASSAGE_LENGTH), length]
    return [
        Passage(
            passage.sentences[start:end], passage.features[start:end], passage.targets[start:end]
        )
        for start, end in pairwise(boundaries)
    ]


def sample_batches(conversations_by_epoch: list[list[Passage]]) -> list[list[Passage]]:
    batches: list[list[Passage]] = [[]]
    for conversations in conversations_by_epoch:
        passages = [
            passage for conversation in conversations for passage in split_passage(conversation)
        ]
        random.shuffle(passages)
        for passage in passages:
            if sum(len(other.sentences) for other in batches[-1]) >= MIN_BATCH_SENTENCE_COUNT:
                batches.append([])
            batches[-1].append(passage)
    return batches
