import {
  type LinkResult,
  parseMeetingId,
  parseMeetingUrl,
  parseUrl,
} from '@saidso/contracts/meeting-link';

const TOKEN_SEPARATOR_PATTERN = /[\s<>()[\]"'“”‘’«»|*，。（）：]+/;
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const URL_PATTERN = /(?:https?|zoommtg|zoomus):\/\/.*/i;
const MEETING_ID_LINE_PATTERN = /meeting[ -]id:?\s{0,4}(\d[\d \u00a0-]*)/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?]{1,5}$/;

/** Reads the target of an Outlook Safe Link or a Google redirect, without fetching it. */
function unwrapRedirect(text: string): string {
  const url = parseUrl(text);
  if (!url) return text;
  const isRedirect =
    url.hostname.endsWith('.safelinks.protection.outlook.com') ||
    (/^(www\.)?google\.com$/.test(url.hostname) && url.pathname === '/url');
  const target = url.searchParams.get('url') ?? url.searchParams.get('q');
  return isRedirect && target ? unwrapRedirect(target) : text;
}

function parseUrls(text: string): LinkResult[] {
  return text
    .split(TOKEN_SEPARATOR_PATTERN)
    .filter((token) => token.includes('/'))
    .map((token) => token.replace(TRAILING_PUNCTUATION_PATTERN, ''))
    .map((token) => unwrapRedirect(URL_PATTERN.exec(token)?.[0] ?? `https://${token}`))
    .map((url) => parseMeetingUrl(url.replace(/^http:/i, 'https:')));
}

function parseBareIds(text: string): LinkResult[] {
  // Other platforms' invitations have a "Meeting ID" line too.
  const isZoomInvitation = /zoom/i.test(text) || /^meeting[ -]id/i.test(text);
  const idMatches = isZoomInvitation ? Array.from(text.matchAll(MEETING_ID_LINE_PATTERN)) : [];
  const zoomResults = [text, ...idMatches.map((match) => match[1] ?? '')].map((candidate) =>
    parseMeetingId('zoom', candidate.replace(/[\s-]/g, '')),
  );
  return [...zoomResults, parseMeetingId('meet', text)].filter(({ link }) => link);
}

/** Finds the one meeting in a link, a meeting code or the text of an invitation. */
export function parseInvitation(invitation: string): LinkResult {
  const text = invitation.replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  const urlResults = parseUrls(text);
  const urlMatches = urlResults.filter(({ link }) => link);
  const matches = urlMatches.length > 0 ? urlMatches : parseBareIds(text);
  if (new Set(matches.map(({ link }) => link?.meetingId)).size > 1) {
    return { problem: 'several_meetings' };
  }
  const specificFailure = urlResults.find(({ problem }) => problem !== 'not_a_meeting_link');
  return matches[0] ?? specificFailure ?? { problem: 'not_a_meeting_link' };
}
