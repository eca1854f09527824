import { z } from 'zod';

import type { Services } from '../services';

export const notesEmailSchema = z.string().trim().pipe(z.email());

export async function saveNotesEmail({ stores }: Services, address: string): Promise<void> {
  await stores.settings.updateSettings({ notesEmail: notesEmailSchema.parse(address) });
}
