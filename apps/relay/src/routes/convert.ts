import { MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';
import type { Context } from 'hono';
import { stream } from 'hono/streaming';

import { streamBody } from '../http/read-request';
import { convertAudio } from '../speech/audio/convert-audio';

export async function handleConvert(context: Context): Promise<Response> {
  const { signal } = context.req.raw;
  const { file, byteCount } = await convertAudio(streamBody(context, MAX_AUDIO_FILE_BYTES), signal);
  context.header('Content-Type', 'audio/mp4');
  context.header('Content-Length', String(byteCount));
  return stream(context, async (response) => {
    // The read stream closes the file when the loop ends.
    for await (const chunk of file.createReadStream({ start: 0 })) {
      if (response.aborted) break;
      await response.write(chunk);
    }
  });
}
