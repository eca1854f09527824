import type { EncryptedFile } from '../files/file-store';

type AttachmentOwnerType = 'task' | 'brief';

export interface AttachmentOwner {
  ownerType: AttachmentOwnerType;
  ownerId: string;
}

/** An encrypted file. A form holds it in memory until its owner is saved. */
export interface Attachment {
  id: string;
  name: string;
  mime: string;
  file: EncryptedFile;
}

export interface AttachmentLimits {
  maxCount: number;
  maxMegabytes: number;
}
