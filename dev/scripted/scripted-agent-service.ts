import type { EngineStatus } from '@saidso/contracts/health';
import { MAX_CHUNK_BYTES, MAX_CHUNK_SECONDS } from '@saidso/contracts/limits';
import type { AgentService } from '@saidso/core/agent/agent-service';

import { analyseScripted } from './scripted-analysis';
import { answerScripted } from './scripted-answers';
import { convertScripted } from './scripted-conversion';
import { embedScripted } from './scripted-embedding';
import { createScriptedMeetingCalls } from './scripted-meetings';
import { writeScriptedNotes } from './scripted-notes';
import { coachScripted, extractScriptedText, writeScriptedBrief } from './scripted-prep';
import { transcribeScripted } from './scripted-transcription';

const ENGINE_STATUS: EngineStatus = { model: 'scripted', languages: ['en'], state: 'ready' };

/** Returns fixed results without a relay, for tests and the demo. */
export function createScriptedAgentService(): AgentService {
  return {
    ...createScriptedMeetingCalls(),
    getHealth: async () => ({
      ready: true,
      engines: { speech: ENGINE_STATUS, analysis: ENGINE_STATUS, embedding: ENGINE_STATUS },
      limits: { maxChunkBytes: MAX_CHUNK_BYTES, maxChunkSeconds: MAX_CHUNK_SECONDS },
    }),
    transcribeAudio: transcribeScripted,
    convertAudio: convertScripted,
    analyseTranscript: analyseScripted,
    writeNotes: writeScriptedNotes,
    answerQuestion: answerScripted,
    embedTexts: embedScripted,
    extractText: extractScriptedText,
    writeBrief: writeScriptedBrief,
    coachAnswer: coachScripted,
  };
}
