"""Usage: train_classifier.py EXAMPLES_DIRECTORY OUTPUT_DIRECTORY."""

import sys
from pathlib import Path

import torch
from encoders import NgramEncoder, RecurrentEncoder
from ensemble import EnsembleEncoder, EnsembleLabeller, Member
from examples import read_glove_vectors
from export import export_encoder, export_model
from optimize import make_reproducible, minimize_loss
from passages import read_conversations, sample_batches

# With a large epsilon, a rare n-gram moves less than a frequent one, as in a ridge regression.
NGRAM_OPTIONS = {"lr": 0.2, "eps": 0.006, "weight_decay": 0.02}


def train_classifier(examples_directory: Path, output_directory: Path) -> None:
    make_reproducible(thread_count=1)
    glove_vectors = read_glove_vectors(examples_directory)
    conversations_by_epoch = [
        read_conversations(path) for path in sorted(examples_directory.glob("epoch-*.jsonl"))
    ]
    features = torch.cat([conversation.features for conversation in conversations_by_epoch[0]])

    members = []
    for encoder, options in [
        (RecurrentEncoder(state_size=96, output_size=48), {}),
        (NgramEncoder(output_size=16), NGRAM_OPTIONS),
    ]:
        member = Member(encoder, features, glove_vectors)
        parameter_groups = [
            {"params": encoder.parameters(), **options},
            {"params": member.labeller.parameters()},
        ]
        minimize_loss(parameter_groups, sample_batches(conversations_by_epoch), member.compute_loss)
        members.append(member)

    export_encoder(EnsembleEncoder(members), output_directory)
    encoding_size = sum(member.encoder.output_size for member in members)
    sample_inputs = {"encodings": torch.zeros(8, encoding_size), "features": features[:8]}
    export_model(EnsembleLabeller(members), sample_inputs, output_directory / "labeller.onnx")


if __name__ == "__main__":
    train_classifier(Path(sys.argv[1]), Path(sys.argv[2]))
