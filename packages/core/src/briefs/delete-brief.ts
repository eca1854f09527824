import { deleteAttachmentFiles } from '../attachments/attachment-files';
import type { Services } from '../services';

export async function deleteBrief(services: Services, id: string): Promise<void> {
  await deleteAttachmentFiles(services, await services.stores.briefs.deleteBrief(id));
}
