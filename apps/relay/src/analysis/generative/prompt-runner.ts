import { collapseWhitespace } from '@saidso/contracts/plain-text';
import type { z } from 'zod';

import type { LanguageModel, ObjectRequest } from '../../engines/language-model';
import { buildInstructions, type Prompt } from './prompts';
import { splitIntoParts } from './split-input';

/** About 2,000 words. A reply's lists are bounded, so a larger context would only lose items. */
const MAX_PART_TOKENS = 12_000;

/** Runs prompts for one request, in that conversation's language. */
export class PromptRunner {
  constructor(
    private readonly model: LanguageModel,
    private readonly language: string | undefined,
    private readonly signal: AbortSignal,
  ) {}

  async splitInput(prompt: Prompt<z.ZodType>, lines: readonly string[]): Promise<string[][]> {
    const tokenBudget = await this.model.getInputTokenBudget(this.buildRequest(prompt));
    return splitIntoParts(
      lines,
      Math.min(tokenBudget, MAX_PART_TOKENS),
      prompt.overlapLineCount ?? 0,
    );
  }

  runPrompt<Schema extends z.ZodType>(
    prompt: Prompt<Schema>,
    part: readonly string[],
  ): Promise<z.output<Schema>> {
    // Without line breaks of its own, an item's text cannot pose as another item.
    const input = part.map(collapseWhitespace).join('\n');
    return this.model.generateObject({ ...this.buildRequest(prompt), input });
  }

  /** Parts run one at a time, so that a long conversation leaves the model free between them. */
  async runPromptInParts<Schema extends z.ZodType>(
    prompt: Prompt<Schema>,
    lines: readonly string[],
  ): Promise<z.output<Schema>[]> {
    const replies: z.output<Schema>[] = [];
    for (const part of await this.splitInput(prompt, lines))
      replies.push(await this.runPrompt(prompt, part));
    return replies;
  }

  private buildRequest<Schema extends z.ZodType>({
    task,
    schema,
    maxOutputTokens,
  }: Prompt<Schema>): Omit<ObjectRequest<Schema>, 'input'> {
    return {
      instructions: buildInstructions(task, this.language),
      schema,
      maxOutputTokens,
      signal: this.signal,
    };
  }
}
