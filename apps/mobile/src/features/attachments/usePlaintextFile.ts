import type { Attachment } from '@saidso/core/attachments/attachment';
import { decryptAttachment } from '@saidso/core/attachments/attachment-files';
import type { TemporaryFile } from '@saidso/core/files/temporary-file';
import { useEffect, useRef } from 'react';

import { useServices } from '../../providers/services-context';

/** Returns a function that decrypts `attachment` once. The plaintext is deleted on unmount. */
export function usePlaintextFile(attachment: Attachment): () => Promise<TemporaryFile> {
  const services = useServices();
  const filePromise = useRef<Promise<TemporaryFile> | null>(null);

  useEffect(
    () => () => {
      // A failed decryption leaves no file, and its caller has already reported it.
      void filePromise.current?.catch(() => null).then((file) => file?.deleteFile());
      filePromise.current = null;
    },
    [],
  );

  return () => {
    filePromise.current ??= decryptAttachment(services, attachment);
    return filePromise.current;
  };
}
