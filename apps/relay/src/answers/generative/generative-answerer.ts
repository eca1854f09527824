import { NOT_FOUND_ANSWER } from '@saidso/contracts/ask';

import type { LanguageModel } from '../../engines/language-model';
import type { Answerer } from '../answerer';
import {
  ANSWER_INSTRUCTIONS,
  type AnswerPrompt,
  buildAnswerPrompt,
  type PromptSource,
} from './answer-prompt';
import { listCitedNumbers, removeMarkers, removeMarkersFromPrefix } from './citation-markers';

const MAX_OUTPUT_TOKENS = 1_000;

function listCitedSources(output: string, { sourceByNumber }: AnswerPrompt): PromptSource[] {
  if (output.trimStart().startsWith(NOT_FOUND_ANSWER)) return [];
  return listCitedNumbers(output).flatMap((number) => sourceByNumber.get(number) ?? []);
}

/** Output that cites no source is neither streamed nor returned, because nothing supports it. */
export function createGenerativeAnswerer(model: LanguageModel): Answerer {
  return {
    engine: { kind: 'generative', model: model.name },

    async draftAnswer(request, { signal, emitEvent }) {
      const generation = {
        instructions: ANSWER_INSTRUCTIONS,
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        signal,
      };
      const prompt = buildAnswerPrompt(request, await model.getInputTokenBudget(generation));
      let partialOutput = '';
      let emittedLength = 0;

      function emitSupportedText(outputDelta: string): void {
        partialOutput += outputDelta;
        if (listCitedSources(partialOutput, prompt).length === 0) return;
        const delta = removeMarkersFromPrefix(partialOutput).slice(emittedLength);
        emittedLength += delta.length;
        if (delta !== '') emitEvent({ event: 'text', delta });
      }

      const output = await model.streamText({
        ...generation,
        input: prompt.input,
        onDelta: emitSupportedText,
      });
      const sources = listCitedSources(output, prompt);
      const markdown = removeMarkers(output).trim();
      if (sources.length === 0 || markdown === '') return null;
      return { markdown, citedSegments: sources.flatMap(({ segment }) => segment ?? []) };
    },
  };
}
