"""The classifier is the mean of members that are trained apart."""

import torch
from encoders import NgramEncoder, RecurrentEncoder
from examples import Sentence, pad_sentences
from labeller import Labeller
from passages import MIN_BATCH_SENTENCE_COUNT, Passage
from torch import Tensor, nn

SENTENCES_PER_GROUP = 48

# In the order of LABELS in labels.ts. Decisions and follow-ups matter most to a reader.
LABEL_WEIGHTS = torch.tensor([2, 1, 1, 1.5, 1, 0.7, 1, 1, 0.7, 1, 1, 0.3])


class Member(nn.Module):
    def __init__(
        self,
        encoder: RecurrentEncoder | NgramEncoder,
        training_features: Tensor,
        glove_vectors: Tensor,
    ) -> None:
        super().__init__()
        self.glove_vectors = glove_vectors
        self.encoder = encoder
        self.labeller = Labeller(encoder.output_size, training_features, len(LABEL_WEIGHTS))

    def encode_sentences(self, sentences: list[Sentence]) -> Tensor:
        """Groups the sentences by length, to limit padding."""
        order = torch.tensor([len(sentence) for sentence in sentences]).argsort(stable=True)
        groups = [
            [sentences[index] for index in indices.tolist()]
            for indices in order.split(SENTENCES_PER_GROUP)
        ]
        encodings = [self.encoder(*pad_sentences(group, self.glove_vectors)) for group in groups]
        return torch.cat(encodings)[order.argsort()]

    def compute_loss(self, passages: list[Passage]) -> Tensor:
        logits = self.labeller(
            self.encode_sentences(
                [sentence for passage in passages for sentence in passage.sentences]
            ),
            torch.cat([passage.features for passage in passages]),
            [len(passage.sentences) for passage in passages],
        )
        targets = torch.cat([passage.targets for passage in passages])
        weights = (targets >= 0) * LABEL_WEIGHTS / MIN_BATCH_SENTENCE_COUNT
        return nn.functional.binary_cross_entropy_with_logits(
            logits, targets, weights, reduction="sum"
        )


class EnsembleEncoder(nn.ModuleList):
    def forward(self, vectors: Tensor, tokens: Tensor, lengths: Tensor) -> Tensor:
        return torch.cat([member.encoder(vectors, tokens, lengths) for member in self], 1)


class EnsembleLabeller(nn.ModuleList):
    def forward(self, encodings: Tensor, features: Tensor) -> Tensor:
        parts = encodings.split([member.encoder.output_size for member in self], 1)
        logits = [member.labeller(part, features) for member, part in zip(self, parts, strict=True)]
        return torch.stack(logits).mean(0)
