import type { Page } from '@playwright/test';

import { getButton } from './app-actions';

export async function sendQuestion(page: Page, question: string) {
  await page.getByRole('textbox', { name: 'Ask a question' }).fill(question);
  await getButton(page, 'Send').click();
}
