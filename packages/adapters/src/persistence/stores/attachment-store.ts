import type { Attachment, AttachmentOwner } from '@saidso/core/attachments/attachment';
import type { AttachmentStore } from '@saidso/core/attachments/attachment-store';
import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database';
import { insertRows } from '../insert-rows';
import { attachments } from '../schema/attachments';

const ATTACHMENT_COLUMNS = {
  id: attachments.id,
  name: attachments.name,
  mime: attachments.mime,
  file: attachments.file,
};

/** Returns the attachments that `owner` no longer has. The caller deletes their files. */
export async function replaceAttachments(
  transaction: Transaction,
  owner: AttachmentOwner,
  newAttachments: Attachment[],
): Promise<Attachment[]> {
  const previousAttachments = await transaction
    .delete(attachments)
    .where(eq(attachments.ownerId, owner.ownerId))
    .returning(ATTACHMENT_COLUMNS);
  const rows = newAttachments.map((attachment) => ({ ...attachment, ...owner }));
  await insertRows(transaction, attachments, rows);
  const retainedIds = new Set(newAttachments.map(({ id }) => id));
  return previousAttachments.filter(({ id }) => !retainedIds.has(id));
}

export function createAttachmentStore({ reader }: Database): AttachmentStore {
  return {
    async listAttachments(ownerId) {
      return reader
        .select(ATTACHMENT_COLUMNS)
        .from(attachments)
        .where(eq(attachments.ownerId, ownerId))
        .orderBy(sql`rowid`);
    },
  };
}
