import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  listAccessibilityViolations,
  loadSampleLibrary,
  selectTab,
} from '../support/browser/app-actions';
import { fillBriefForm, generateBrief } from '../support/browser/prep-actions';

const ROUTES_DIRECTORY = join(import.meta.dirname, '../../apps/mobile/app');

/** Each text appears once its screen has loaded. */
const EXPECTED_TEXT_BY_ROUTE = {
  '/': 'Launch planning',
  '/+not-found': 'Nothing here',
  '/ask': 'What was decided',
  '/briefs/:briefId': 'Questions you may face',
  '/briefs/:briefId/edit': 'Save and update',
  '/briefs/:briefId/rehearse': 'Answer out loud',
  '/briefs/new': 'Meeting title',
  '/conversations/:conversationId?tab=insights': 'Follow-ups',
  '/conversations/:conversationId?tab=summary': 'Key points',
  '/conversations/:conversationId?tab=tasks': '0 of 1 done',
  '/conversations/:conversationId?tab=transcript': 'Checkout errors',
  '/notes/:conversationId': 'Preview',
  '/pair?url=https://relay.example.test&key=example': 'Connect to this relay?',
  '/prep': 'Not rehearsed',
  '/record': 'Ask before you record',
  '/settings': 'Delete all data',
  '/settings/backup': 'Create backup',
  '/settings/meetings': 'Send agent now',
  '/settings/privacy': 'What leaves this device',
  '/settings/relay': 'Test connection',
  '/settings/requests': 'Nothing has been sent',
  '/settings/restore': 'Choose a backup file',
  '/tasks': 'No deadline',
  '/tasks/:taskId': 'Play from',
  '/tasks/new': 'Pick a date',
};

function getCurrentRouteId(page: Page) {
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

/** Returns the ids that the routes name. */
async function seedLibrary(page: Page): Promise<Record<string, string>> {
  await loadSampleLibrary(page);
  await getButton(page, /Launch planning/).click();
  await selectTab(page, 'Insights');
  const conversationId = getCurrentRouteId(page);

  await getButton(page, 'Make task').first().click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Open task').click();
  await expect(getButton(page, 'Delete task')).toBeVisible();
  const taskId = getCurrentRouteId(page);

  await fillBriefForm(page);
  await generateBrief(page);
  return { conversationId, taskId, briefId: getCurrentRouteId(page) };
}

test('EXPECTED_TEXT_BY_ROUTE lists every route of the app', () => {
  const appRoutes = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => `/${filePath.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, '')}`);

  const listedRoutes = Object.keys(EXPECTED_TEXT_BY_ROUTE).map((route) =>
    route.replace(/\?.*/, '').replace(/:\w+/, '[id]'),
  );

  expect(new Set(listedRoutes)).toEqual(new Set(appRoutes));
});

test('no route has accessibility violations in either color scheme', async ({ context, page }) => {
  test.slow();
  await context.grantPermissions(['microphone']);
  const ids = await seedLibrary(page);

  for (const [route, expectedText] of Object.entries(EXPECTED_TEXT_BY_ROUTE)) {
    await page.goto(route.replace(/:(\w+Id)/, (_match, name) => ids[name]));
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await listAccessibilityViolations(page), `${route}, ${colorScheme}`).toEqual([]);
    }
  }
});
