"""Two kinds of network that read one sentence."""

import torch
from torch import Tensor, nn

GLOVE_SIZE = 100
TRAINED_WORD_COUNT = 1000
TAG_COUNT = 17
# ADJ, NOUN, NUM and PROPN, in the order of TAGS in token-encoder.ts.
NOMINAL_TAG_INDICES = [1, 8, 9, 12]

EMBEDDING_SIZE = 96
BUCKET_COUNT = 131_071
HASH_MULTIPLIER = 40_507


def create_padding_mask(tokens: Tensor, lengths: Tensor) -> Tensor:
    return (torch.arange(tokens.shape[1]) >= lengths[:, None])[..., None]


def reverse_tokens(values: Tensor, lengths: Tensor) -> Tensor:
    indices = (lengths[:, None] - 1 - torch.arange(values.shape[1])).clamp(min=0)
    return values.gather(1, indices[..., None].expand_as(values))


def shift_tokens(values: Tensor, offset: int) -> Tensor:
    """Gives each token the value of the one `offset` before it, or zero."""
    return nn.functional.pad(values, (0, 0, offset, 0))[:, : values.shape[1]]


class RecurrentEncoder(nn.Module):
    """Reads the words in both directions, and keeps the maximum of each state."""

    def __init__(self, state_size: int, output_size: int) -> None:
        super().__init__()
        self.output_size = output_size
        self.glove = nn.Linear(GLOVE_SIZE, EMBEDDING_SIZE)
        self.words = nn.Embedding(TRAINED_WORD_COUNT + 1, EMBEDDING_SIZE)
        self.tags = nn.Embedding(TAG_COUNT, EMBEDDING_SIZE)
        for embedding in (self.words, self.tags):
            nn.init.normal_(embedding.weight, std=0.3)
        self.word_dropout = nn.Dropout1d(0.1)
        # A bidirectional LSTM would read the padding first, unless packed, which is slower.
        self.forward_lstm = nn.LSTM(EMBEDDING_SIZE, state_size, batch_first=True)
        self.backward_lstm = nn.LSTM(EMBEDDING_SIZE, state_size, batch_first=True)
        self.projection = nn.Sequential(
            nn.LayerNorm(2 * state_size),
            nn.Dropout(0.25),
            nn.Linear(2 * state_size, output_size),
        )

    def compute_states(
        self, vectors: Tensor, tokens: Tensor, lengths: Tensor
    ) -> tuple[Tensor, Tensor]:
        """Returns each LSTM's states in its order of reading, so the padding is last in both."""
        _, word_indices, tag_indices = tokens.unbind(2)
        words = self.word_dropout(self.glove(vectors) + self.words(word_indices))
        inputs = words + self.tags(tag_indices)
        return self.forward_lstm(inputs)[0], self.backward_lstm(reverse_tokens(inputs, lengths))[0]

    def forward(self, vectors: Tensor, tokens: Tensor, lengths: Tensor) -> Tensor:
        states = torch.cat(self.compute_states(vectors, tokens, lengths), 2)
        return self.projection(
            states.masked_fill(create_padding_mask(tokens, lengths), -1).max(1).values
        )


class NgramEncoder(nn.Module):
    """Sums hashed n-grams of the words, and of a pattern in which tags replace the nominals."""

    def __init__(self, output_size: int) -> None:
        super().__init__()
        self.output_size = output_size
        self.buckets = nn.Embedding(BUCKET_COUNT, output_size)
        nn.init.zeros_(self.buckets.weight)
        self.is_nominal = torch.isin(torch.arange(TAG_COUNT), torch.tensor(NOMINAL_TAG_INDICES))

    def forward(self, _vectors: Tensor, tokens: Tensor, lengths: Tensor) -> Tensor:
        glove_ranks, word_indices, tag_indices = tokens.long().split(1, 2)
        rare_indices = TRAINED_WORD_COUNT + glove_ranks + 1
        is_trained = word_indices < TRAINED_WORD_COUNT
        # Zero marks the start of a sentence, and the next values are the tags.
        words = 1 + TAG_COUNT + torch.where(is_trained, word_indices, rare_indices)
        pattern = torch.where(self.is_nominal[tag_indices], 1 + tag_indices, words)
        hashes = []
        for terms, offsets in [(words, [0, 1]), (pattern, [0, 1, 2, 3]), (pattern, [0, 2])]:
            ngram_hash = len(hashes)
            for offset in offsets:
                ngram_hash = (
                    ngram_hash * HASH_MULTIPLIER + shift_tokens(terms, offset)
                ) % BUCKET_COUNT
                hashes.append(ngram_hash)
        values = self.buckets(torch.cat(hashes, 2)).sum(2)
        return (
            values.masked_fill(create_padding_mask(tokens, lengths), 0).sum(1)
            / lengths[:, None].float().sqrt()
        )
