import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { html } from 'hono/html';
import { z } from 'zod';

import type { FakeMeeting } from './fake-meeting';
import { type Markup, renderPage } from './render-page';

export const HOST_PAGE_PATH = '/fake/host';

const hostFormSchema = z.object({
  meetingId: z.string(),
  command: z.enum(['admitBot', 'denyBot', 'removeBot', 'endMeeting', 'speakText']),
  speakerName: z.string(),
  text: z.string(),
});

function renderButton(command: string, label: string, isEnabled = true): Markup {
  return html`<button name="command" value="${command}" ${isEnabled ? '' : 'disabled'}>
    ${label}
  </button>`;
}

function renderMeeting([meetingId, { botState }]: [string, FakeMeeting]): Markup {
  return html`<form method="post" aria-label="${meetingId}">
    <h2>${meetingId}</h2>
    <p>The agent is ${botState}.</p>
    <input type="hidden" name="meetingId" value="${meetingId}" />
    <label>Speaker <input name="speakerName" value="Dana" required /></label>
    <label
      >Words <input name="text" value="We decided to move the launch to March fourteenth." required
    /></label>
    ${renderButton('speakText', 'Speak')}
    ${renderButton('admitBot', 'Admit', botState === 'waiting')}
    ${renderButton('denyBot', 'Deny', botState === 'waiting')}
    ${renderButton('removeBot', 'Remove', botState === 'admitted')}
    ${renderButton('endMeeting', 'End call')}
  </form>`;
}

export function createHostPage(listMeetings: () => Map<string, FakeMeeting>): Hono {
  const routes = new Hono();
  routes.get(HOST_PAGE_PATH, (context) => {
    const content = html`<p>
        In the app, send the agent to any link, such as <code>zoom.us/j/1234567890</code> or
        <code>meet.google.com/abc-defg-hij</code>. Then <a href="">reload</a> this page.
      </p>
      ${[...listMeetings()].reverse().map(renderMeeting)}`;
    return context.html(renderPage('Meeting host', content));
  });
  routes.post(HOST_PAGE_PATH, csrf(), async (context) => {
    const { meetingId, command, speakerName, text } = hostFormSchema.parse(
      await context.req.parseBody(),
    );
    const meeting = listMeetings().get(meetingId);
    await (command === 'speakText' ? meeting?.speakText(speakerName, text) : meeting?.[command]());
    return context.redirect(HOST_PAGE_PATH, 303);
  });
  return routes;
}
