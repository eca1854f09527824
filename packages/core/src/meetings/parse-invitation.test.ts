import { createMeetingUrl } from '@saidso/contracts/meeting-link';
import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { parseInvitation } from './parse-invitation';

const ZOOM_URL = 'https://us05web.zoom.us/j/84123456789?pwd=c2VjcmV0.1';

test.each([
  ZOOM_URL,
  'zoom.us/j/84123456789',
  'HTTP://Acme.Zoom.com/w/84123456789?tk=1',
  'https://zoom.us/s/84123456789?zak=host-credential#success',
  'https://app.zoom.us/wc/84123456789/join',
  'https://zoom.us/wc/join/84123456789',
  'zoommtg://zoom.us/join?action=join&confno=84123456789',
  '841 2345 6789',
  'Zoom\r\nMeeting ID: 841\u00a02345\u00a06789\r\nPasscode: 123456',
  `Join <${ZOOM_URL}>, or (${ZOOM_URL}). Find your local number: https://zoom.us/u/abc`,
  `Link:\u200e${ZOOM_URL}`,
  `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(ZOOM_URL)}&data=1`,
  `https://www.google.com/url?q=${encodeURIComponent(ZOOM_URL)}&sa=D`,
  'https://zoom.us/my/dana\nMeeting ID: 841 2345 6789',
])('finds the Zoom meeting in %j', (text) => {
  expect(parseInvitation(text)).toEqual({ link: { platform: 'zoom', meetingId: '84123456789' } });
});

test.each([
  'https://meet.google.com/abc-defg-hij?authuser=1',
  'ABC-DEFG-HIJ',
  'Join at meet.google.com/abc-defg-hij. More numbers: https://tel.meet/abc-defg-hij?pin=1',
])('finds the Meet meeting in %j', (text) => {
  expect(parseInvitation(text)).toEqual({ link: { platform: 'meet', meetingId: 'abc-defg-hij' } });
});

test.each([
  ['', 'not_a_meeting_link'],
  ['https://notzoom.us/j/84123456789', 'not_a_meeting_link'],
  ['https://zoom.us.example.test/j/84123456789', 'not_a_meeting_link'],
  ['https://meet.google.com@example.test/abc-defg-hij', 'not_a_meeting_link'],
  ['https://meet.google.com:8443/abc-defg-hij', 'not_a_meeting_link'],
  ['Join on Teams\nMeeting ID: 841 234 567 89', 'not_a_meeting_link'],
  ['https://zoom.us/my/dana', 'personal_zoom_link'],
  ['https://agency.zoomgov.com/j/1612345678', 'unsupported_zoom_service'],
  ['https://meet.google.com/lookup/team', 'meet_nickname'],
  ['https://zoom.us/j/8412', 'invalid_meeting_id'],
  [`${ZOOM_URL} or meet.google.com/abc-defg-hij`, 'several_meetings'],
])('refuses %j with %s', (text, problem) => {
  expect(parseInvitation(text)).toEqual({ problem });
});

test('any text gives a problem or a canonical URL of one of the two platforms', () => {
  const fragment = constantFrom(
    'https://',
    'zoom.us/j/',
    'meet.google.com/',
    '84123456789',
    'abc-defg-hij',
    '/../',
    '@',
    ' ',
  );
  assert(
    property(array(oneof({ arbitrary: fragment, weight: 4 }, string())), (parts) => {
      const { link, problem } = parseInvitation(parts.join(''));
      expect(problem ?? createMeetingUrl(link)).toMatch(
        /^([a-z_]+|https:\/\/(zoom\.us\/j\/\d+|meet\.google\.com\/[a-z-]+))$/,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
