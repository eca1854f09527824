import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, selectTab } from '../support/browser/app-actions';
import { configureMicrophoneFile } from '../support/browser/microphone-file';
import {
  attachPdf,
  fillBriefForm,
  generateBriefFromPdf,
  refineBrief,
  speakAnswer,
} from '../support/browser/prep-actions';
import { createPdf } from '../support/prep/create-pdf';
import { RENEWAL_GOAL } from '../support/prep/renewal-scenario';
import { synthesizeSpeech } from '../support/speech-audio';

const ANSWER_PATH = configureMicrophoneFile();

test('check 12: a brief with a PDF is refined, and a rehearsal answer is scored', async ({
  page,
}) => {
  await synthesizeSpeech(
    'We want to renew the contract for two years, with a discount of ten percent at most.',
    ANSWER_PATH,
    {
      leadingSilenceSeconds: 1,
      trailingSilenceSeconds: 30,
    },
  );
  await generateBriefFromPdf(page);
  const citations = getVisibleText(page, 'Proposal.pdf · page 1');
  const firstCitationCount = await citations.count();

  await refineBrief(page, 'shorter');
  await selectTab(page, 'Version 2');
  expect(await citations.count()).toBeLessThan(firstCitationCount);
  await selectTab(page, 'Version 1');
  await expect(getVisibleText(page, 'A two-year term earns an 8% discount.')).toBeVisible();

  await getButton(page, 'Rehearse').click();
  await speakAnswer(page, 8);
  await expect(page.getByLabel(/^Score: [3-5] out of 5$/)).toBeVisible();
});

test('a scanned PDF is named with the cause, and the form stays', async ({ page }) => {
  await fillBriefForm(page);

  await attachPdf(page, 'Scan.pdf', createPdf([[]]));

  await expect(getVisibleText(page, /Scan\.pdf wasn't added\. This is a scan/)).toBeVisible();
  await expect(page.getByLabel('Goal')).toHaveValue(RENEWAL_GOAL);
});
