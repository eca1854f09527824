import type { ConvertRequest } from '@saidso/core/agent/agent-service';
import type { EncryptedFile } from '@saidso/core/files/file-store';

import { createSilentWav } from '../samples/silent-wav';

const SCRIPTED_CONVERSION_SECONDS = 12;

/** Decoding needs the relay, so every file converts to the same silence. */
export async function convertScripted({ saveAudio }: ConvertRequest): Promise<EncryptedFile> {
  return saveAudio([await createSilentWav(SCRIPTED_CONVERSION_SECONDS)]);
}
