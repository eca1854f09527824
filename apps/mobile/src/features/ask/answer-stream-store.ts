import { answerQuestion } from '@saidso/core/chat/answer-question';
import type { ChatQuestion } from '@saidso/core/chat/chat-store';
import type { Services } from '@saidso/core/services';
import { create } from 'zustand';

interface AnswerStream {
  /** The question that is being answered. */
  questionId: string | null;
  text: string;
  controller: AbortController | null;
}

const IDLE_STREAM: AnswerStream = { questionId: null, text: '', controller: null };

export const useAnswerStream = create<AnswerStream>(() => IDLE_STREAM);

export function stopAnswer(): void {
  useAnswerStream.getState().controller?.abort();
  useAnswerStream.setState(IDLE_STREAM);
}

/** Stops any other answer first. The streamed text stays until `refetchTurns` has replaced it. */
export async function streamAnswer(
  services: Services,
  question: ChatQuestion,
  refetchTurns: () => Promise<void>,
): Promise<void> {
  stopAnswer();
  const controller = new AbortController();
  const { signal } = controller;
  useAnswerStream.setState({ questionId: question.id, controller });
  try {
    await answerQuestion(services, question, {
      signal,
      onText(delta) {
        if (!signal.aborted) useAnswerStream.setState(({ text }) => ({ text: text + delta }));
      },
    });
    await refetchTurns();
  } finally {
    if (!signal.aborted) useAnswerStream.setState(IDLE_STREAM);
  }
}
