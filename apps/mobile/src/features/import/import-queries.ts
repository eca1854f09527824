import { MIME_TYPES_BY_AUDIO_FORMAT } from '@saidso/core/audio/audio-format';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../providers/services-context';

/** Pending only while the picker is open. `ImportStatus` shows the rest. */
export function useImportMutation(): UseMutationResult<void, Error, void> {
  const { device, imports } = useServices();
  return useMutation({
    async mutationFn() {
      imports.clearFailures();
      const files = await device.filePicker.pickFiles({
        mimeTypes: Object.values(MIME_TYPES_BY_AUDIO_FORMAT).flat(),
        multiple: true,
      });
      void imports.importFiles(files);
    },
  });
}
