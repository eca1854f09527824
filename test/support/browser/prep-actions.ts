import { expect, type Page } from '@playwright/test';

import { createPdf } from '../prep/create-pdf';
import { PROPOSAL_TEXT, RENEWAL_GOAL } from '../prep/renewal-scenario';
import { getButton, pickFiles } from './app-actions';
import { waitForElapsedSeconds } from './recorder-actions';

const PROPOSAL_PDF = createPdf([PROPOSAL_TEXT.split(/\n|(?<=\.) /)]);

export function attachPdf(page: Page, name: string, buffer: Buffer) {
  return pickFiles(page, 'Add PDF, TXT or DOCX', { name, mimeType: 'application/pdf', buffer });
}

export async function fillBriefForm(
  page: Page,
  title = 'Harbor Freight renewal',
  goal = RENEWAL_GOAL,
) {
  await page.goto('/prep');
  await getButton(page, 'New brief').click();
  await page.getByLabel('Meeting title').fill(title);
  await page.getByLabel('Goal').fill(goal);
}

export async function generateBrief(page: Page) {
  await getButton(page, 'Generate').click();
  await expect(getButton(page, 'Rehearse')).toBeVisible();
}

export async function generateBriefFromPdf(page: Page) {
  await fillBriefForm(page);
  await attachPdf(page, 'Proposal.pdf', PROPOSAL_PDF);
  await expect(getButton(page, 'Remove Proposal.pdf')).toBeVisible();
  await generateBrief(page);
}

export async function refineBrief(page: Page, instruction: string) {
  await page.getByLabel('Refine this brief').fill(instruction);
  await getButton(page, 'Refine').click();
}

export async function speakAnswer(page: Page, durationSeconds: number) {
  await page.context().grantPermissions(['microphone']);
  await getButton(page, 'Answer').click();
  await waitForElapsedSeconds(page, durationSeconds);
  await getButton(page, 'Done').click();
}
