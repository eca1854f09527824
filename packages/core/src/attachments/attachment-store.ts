import type { Attachment } from './attachment';

/** Attachments are written by their owner's store, in the owner's transaction. */
export interface AttachmentStore {
  /** In the order in which they were added. */
  listAttachments(ownerId: string): Promise<Attachment[]>;
}
