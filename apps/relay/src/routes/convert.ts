import { convertQuerySchema } from '@saidso/contracts/convert';
import { MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';
import type { Context, Handler } from 'hono';
import { stream } from 'hono/streaming';

import { streamBody, validateInput } from '../http/read-request';
import { convertAudio } from '../speech/audio/convert-audio';
import { PartialUploads, type Upload } from '../speech/audio/partial-uploads';
import { writeContent } from '../speech/audio/unlinked-file';

export function createConvertHandlers(): Record<'handleConvert' | 'handleUploadPart', Handler> {
  const uploads = new PartialUploads();

  async function receiveBody(context: Context): Promise<Upload> {
    const { uploadId } = validateInput(convertQuerySchema, context.req.query());
    const { file, byteCount } = await uploads.takeUpload(uploadId);
    try {
      const body = streamBody(context, MAX_AUDIO_FILE_BYTES - byteCount);
      return { file, byteCount: await writeContent(file, body, byteCount) };
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  return {
    handleUploadPart: async (context) =>
      context.json({ uploadId: uploads.keepUpload(await receiveBody(context)) }),

    async handleConvert(context) {
      const upload = await receiveBody(context);
      const conversion = convertAudio(upload, context.req.raw.signal);
      const { file, byteCount } = await conversion.finally(() => upload.file.close());
      context.header('Content-Type', 'audio/mp4');
      context.header('Content-Length', String(byteCount));
      return stream(context, async (response) => {
        // The read stream closes the file when the loop ends.
        for await (const chunk of file.createReadStream({ start: 0 })) {
          if (response.aborted) break;
          await response.write(chunk);
        }
      });
    },
  };
}
