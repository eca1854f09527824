"""Reads a conversation's sentence encodings in both directions, and labels each sentence."""

import torch
from torch import Tensor, nn

CONTEXT_SIZE = 64
HIDDEN_SIZE = 128


class Labeller(nn.Module):
    def __init__(self, encoding_size: int, training_features: Tensor, label_count: int) -> None:
        super().__init__()
        self.feature_deviations, self.feature_means = torch.std_mean(training_features, 0)
        input_size = encoding_size + len(self.feature_means)
        self.gru = nn.GRU(input_size, CONTEXT_SIZE, bidirectional=True)
        self.output = nn.Sequential(
            nn.Linear(input_size + 2 * CONTEXT_SIZE, HIDDEN_SIZE),
            nn.ReLU(),
            nn.Linear(HIDDEN_SIZE, label_count),
        )
        self.shortcut = nn.Linear(encoding_size, label_count)
        # Labels are rare. From a bias of zero, the first updates would saturate the encoder.
        nn.init.constant_(self.shortcut.bias, -3)

    def forward(
        self, encodings: Tensor, features: Tensor, passage_lengths: list[int] | None = None
    ) -> Tensor:
        """Returns logits. `passage_lengths` divides the sentences into unrelated passages."""
        standard_features = (features - self.feature_means) / self.feature_deviations
        inputs = torch.cat([encodings, standard_features], 1)
        if passage_lengths is None:
            contexts = self.gru(inputs[:, None])[0][:, 0]
        else:
            passages = nn.utils.rnn.pack_sequence(inputs.split(passage_lengths), False)
            contexts = torch.cat(nn.utils.rnn.unpack_sequence(self.gru(passages)[0]))
        return self.output(torch.cat([inputs, contexts], 1)) + self.shortcut(encodings)
