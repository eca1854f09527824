"""Pretrains an encoder on unlabelled speech: each of its LSTMs predicts the next token."""

import torch
from encoders import (
    EMBEDDING_SIZE,
    TAG_COUNT,
    TRAINED_WORD_COUNT,
    RecurrentEncoder,
    create_padding_mask,
    reverse_tokens,
)
from torch import Tensor, nn


class LanguageModel(nn.Module):
    def __init__(self, encoder: RecurrentEncoder) -> None:
        super().__init__()
        self.encoder = encoder
        self.forward_projection = nn.Linear(encoder.forward_lstm.hidden_size, EMBEDDING_SIZE)
        self.backward_projection = nn.Linear(encoder.backward_lstm.hidden_size, EMBEDDING_SIZE)
        self.output = nn.Linear(EMBEDDING_SIZE, TRAINED_WORD_COUNT + TAG_COUNT)

    def compute_loss(self, vectors: Tensor, tokens: Tensor, lengths: Tensor) -> Tensor:
        forward_states, backward_states = self.encoder.compute_states(vectors, tokens, lengths)
        states = torch.stack(
            [self.forward_projection(forward_states), self.backward_projection(backward_states)], 2
        )
        # A rare word is predicted as its tag, which keeps the output layer small.
        _, word_indices, tag_indices = tokens.long().split(1, 2)
        is_trained = word_indices < TRAINED_WORD_COUNT
        classes = torch.where(is_trained, word_indices, TRAINED_WORD_COUNT + tag_indices)
        targets = torch.cat([classes, reverse_tokens(classes, lengths)], 2)
        has_next = ~create_padding_mask(tokens, lengths)[:, 1:, 0]
        logits = self.output(states[:, :-1][has_next].flatten(0, 1))
        return nn.functional.cross_entropy(logits, targets[:, 1:][has_next].flatten())
