"""Usage: train_grader.py EXAMPLES_DIRECTORY OUTPUT_DIRECTORY."""

import random
import sys
from pathlib import Path

import torch
from encoders import RecurrentEncoder
from examples import Sentence, create_sentence, pad_sentences, read_glove_vectors, read_rows
from export import export_encoder
from language_model import LanguageModel
from optimize import make_reproducible, minimize_loss
from torch import Tensor

GRADE_COUNT = 5
EPOCH_COUNT = 3


def sample_batches(sentences: list[Sentence], batch_size: int) -> list[list[int]]:
    """Returns one epoch of indices. Similar lengths go together, to limit padding."""
    indices = sorted(
        range(len(sentences)), key=lambda index: len(sentences[index]) + 2 * random.random()
    )
    batches = [indices[start : start + batch_size] for start in range(0, len(indices), batch_size)]
    random.shuffle(batches)
    return batches


def pretrain_encoder(examples_directory: Path) -> RecurrentEncoder:
    make_reproducible(thread_count=3)
    glove_vectors = read_glove_vectors(examples_directory)
    rows = read_rows(examples_directory / "unlabelled.jsonl")
    sentences = [create_sentence(tokens) for row in rows for tokens in row["sentences"]]
    # One epoch cannot overfit, so dropout is off.
    model = LanguageModel(RecurrentEncoder(state_size=256, output_size=GRADE_COUNT - 1)).eval()

    def compute_loss(indices: list[int]) -> Tensor:
        batch = [sentences[index] for index in indices]
        return model.compute_loss(*pad_sentences(batch, glove_vectors))

    parameter_group = {"params": model.parameters(), "weight_decay": 0.01}
    minimize_loss([parameter_group], sample_batches(sentences, batch_size=96), compute_loss)
    return model.encoder


def fine_tune_grader(encoder: RecurrentEncoder, examples_directory: Path) -> None:
    """Output `index` becomes the logit that a statement's grade exceeds `index`."""
    make_reproducible(thread_count=1)
    glove_vectors = read_glove_vectors(examples_directory)
    rows = list(read_rows(examples_directory / "statements.jsonl"))
    sentences = [create_sentence(row["tokens"]) for row in rows]
    grades = torch.tensor([[row["grade"]] for row in rows])
    targets = (grades > torch.arange(GRADE_COUNT - 1)).float()

    def compute_loss(indices: list[int]) -> Tensor:
        logits = encoder(*pad_sentences([sentences[index] for index in indices], glove_vectors))
        return torch.nn.functional.binary_cross_entropy_with_logits(logits, targets[indices])

    batches = [
        batch for _ in range(EPOCH_COUNT) for batch in sample_batches(sentences, batch_size=48)
    ]
    minimize_loss([{"params": encoder.train().parameters(), "lr": 0.002}], batches, compute_loss)


if __name__ == "__main__":
    grader = pretrain_encoder(Path(sys.argv[1]))
    fine_tune_grader(grader, Path(sys.argv[1]))
    export_encoder(grader, Path(sys.argv[2]))
