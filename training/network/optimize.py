"""The training loop that all networks share."""

import random
from collections.abc import Callable
from typing import TypeVar

import torch
from torch import Tensor

BATCHES_PER_REPORT = 500
DEFAULT_OPTIONS = {"lr": 0.004, "weight_decay": 0.05}

Batch = TypeVar("Batch")


def make_reproducible(thread_count: int) -> None:
    """The thread count is fixed, because it changes the order of floating-point sums."""
    random.seed(1)
    torch.manual_seed(1)
    torch.set_num_threads(thread_count)
    torch.set_flush_denormal(True)


def minimize_loss(
    parameter_groups: list[dict], batches: list[Batch], compute_loss: Callable[[Batch], Tensor]
) -> None:
    optimizer = torch.optim.AdamW(parameter_groups, fused=True, **DEFAULT_OPTIONS)
    parameters = [parameter for group in optimizer.param_groups for parameter in group["params"]]
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer,
        [group["lr"] for group in optimizer.param_groups],
        total_steps=len(batches),
        pct_start=0.08,
        anneal_strategy="linear",
        cycle_momentum=False,
    )
    for index, batch in enumerate(batches):
        optimizer.zero_grad()
        loss = compute_loss(batch)
        loss.backward()
        torch.nn.utils.clip_grad_norm_(parameters, 1)
        optimizer.step()
        schedule.step()
        if index % BATCHES_PER_REPORT == 0:
            print(f"batch {index} of {len(batches)}: loss {loss.item():.3f}", flush=True)
