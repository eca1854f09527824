import { MIME_TYPES_BY_AUDIO_FORMAT } from '@saidso/core/audio/audio-format';
import { importAudioFile } from '@saidso/core/import/import-audio-file';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';
import { addImportFailure, clearImportFailures } from './import-store';

export function useImportMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    async mutationFn() {
      clearImportFailures();
      const files = await services.device.filePicker.pickFiles({
        mimeTypes: Object.values(MIME_TYPES_BY_AUDIO_FORMAT).flat(),
        multiple: true,
      });
      for (const file of files) {
        await importAudioFile(services, file).catch((error: unknown) =>
          addImportFailure({ fileName: file.name, error }),
        );
      }
    },
  });
}
