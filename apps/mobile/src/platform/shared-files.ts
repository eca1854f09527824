import { ensureAudioExtension } from '@saidso/core/audio/audio-format';
import type { PickedFile } from '@saidso/core/ports/file-picker';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';

import { createPickedFile, moveToTemporaryDirectory } from './file-source';

let isReceiving = false;

/** `clearSharedPayloads` deletes every copy that is still in the module's own directory. */
async function moveSharedFile(payload: ResolvedSharePayload): Promise<PickedFile> {
  const uri = await moveToTemporaryDirectory(payload.contentUri ?? payload.value);
  const mimeType = payload.contentMimeType;
  const name = ensureAudioExtension(payload.originalName ?? '', mimeType);
  return createPickedFile({ uri, name, mimeType });
}

export async function takeSharedFiles(): Promise<PickedFile[]> {
  const payloads = getSharedPayloads();
  if (isReceiving || payloads.length === 0) return [];
  isReceiving = true;
  try {
    // Resolving a link would request it, and the app contacts nothing but its relay.
    if (payloads.some(({ shareType }) => shareType === 'url' || shareType === 'text')) return [];
    return await Promise.all((await getResolvedSharedPayloadsAsync()).map(moveSharedFile));
  } finally {
    clearSharedPayloads();
    isReceiving = false;
  }
}
