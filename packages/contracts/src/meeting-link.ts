export const MEETING_PLATFORMS = ['zoom', 'meet'] as const;

export type MeetingPlatform = (typeof MEETING_PLATFORMS)[number];

/** Holds no passcode or host credential: neither platform's route needs one. */
export interface MeetingLink {
  platform: MeetingPlatform;
  meetingId: string;
}

type LinkProblem =
  | 'not_a_meeting_link'
  | 'personal_zoom_link'
  | 'unsupported_zoom_service'
  | 'meet_nickname'
  | 'invalid_meeting_id'
  | 'several_meetings';

export type LinkResult =
  | { link: MeetingLink; problem?: undefined }
  | { link?: undefined; problem: LinkProblem };

const ZOOM_HOST_PATTERN = /(^|\.)zoom\.(us|com)$/;
const UNSUPPORTED_ZOOM_HOST_PATTERN = /(^|\.)(zoomgov\.com|zoom-x\.de|events\.zoom\.(us|com))$/;
const ZOOM_PATH_PATTERN = /^\/(?:j|w|s|wc\/join|wc)\/([^/]+)(?:\/(?:join|start)?)?$/;
const PROTOCOLS = new Set(['https:', 'zoommtg:', 'zoomus:']);

const ID_PATTERN_BY_PLATFORM = { zoom: /^\d{9,11}$/, meet: /^[a-z]{3}-[a-z]{4}-[a-z]{3}$/ };

export function parseMeetingId(platform: MeetingPlatform, text: string): LinkResult {
  const meetingId = text.toLowerCase();
  return ID_PATTERN_BY_PLATFORM[platform].test(meetingId)
    ? { link: { platform, meetingId } }
    : { problem: 'invalid_meeting_id' };
}

export function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

function parseZoomUrl({ pathname, searchParams }: URL): LinkResult {
  if (pathname.startsWith('/my/')) return { problem: 'personal_zoom_link' };
  const meetingId = ZOOM_PATH_PATTERN.exec(pathname)?.[1] ?? searchParams.get('confno');
  return meetingId ? parseMeetingId('zoom', meetingId) : { problem: 'not_a_meeting_link' };
}

function parseMeetUrl({ pathname }: URL): LinkResult {
  if (pathname.startsWith('/lookup/')) return { problem: 'meet_nickname' };
  return parseMeetingId('meet', pathname.replace(/^\/|\/$/g, ''));
}

export function parseMeetingUrl(text: string): LinkResult {
  const url = parseUrl(text);
  if (!url || !PROTOCOLS.has(url.protocol) || url.username || url.password || url.port) {
    return { problem: 'not_a_meeting_link' };
  }
  const host = url.hostname.toLowerCase();
  if (UNSUPPORTED_ZOOM_HOST_PATTERN.test(host)) return { problem: 'unsupported_zoom_service' };
  if (ZOOM_HOST_PATTERN.test(host)) return parseZoomUrl(url);
  if (host === 'meet.google.com') return parseMeetUrl(url);
  const isNickname = host === 'g.co' && url.pathname.startsWith('/meet/');
  return { problem: isNickname ? 'meet_nickname' : 'not_a_meeting_link' };
}

export function createMeetingUrl({ platform, meetingId }: MeetingLink): string {
  return platform === 'zoom'
    ? `https://zoom.us/j/${meetingId}`
    : `https://meet.google.com/${meetingId}`;
}
