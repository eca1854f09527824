import type { OAuthEndpoints } from './sign-in/oauth-client';

export interface ZoomEndpoints extends OAuthEndpoints {
  apiUrl: string;
  /** Matches the origins of the RTMS servers that the relay may connect to. */
  streamOriginPattern: RegExp;
}

export interface MeetEndpoints extends OAuthEndpoints {
  apiUrl: string;
  tokenInfoUrl: string;
  siteOrigin: string;
  /** The only addresses that the browser can load, as Chromium proxy bypass rules. */
  allowedAddresses: string[];
  /** The Chromium arguments and permissions that the site's media servers need. */
  browserArguments?: string[];
  browserPermissions?: string[];
}

export interface PlatformEndpoints {
  zoom: ZoomEndpoints;
  meet: MeetEndpoints;
}

const MEET_HOSTS = [
  'meet.google.com',
  'apis.google.com',
  'clients*.google.com',
  '*.clients6.google.com',
  '*.googleapis.com',
  '*.googleusercontent.com',
  '*.gstatic.com',
  '*.turns.goog',
];

export const PRODUCTION_ENDPOINTS: PlatformEndpoints = {
  zoom: {
    authorizationUrl: 'https://zoom.us/oauth/authorize',
    tokenUrl: 'https://zoom.us/oauth/token',
    revocationUrl: 'https://zoom.us/oauth/revoke',
    apiUrl: 'https://api.zoom.us/v2',
    streamOriginPattern: /^wss:\/\/[\w.-]+\.zoom\.(us|com)$/,
  },
  meet: {
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    revocationUrl: 'https://oauth2.googleapis.com/revoke',
    tokenInfoUrl: 'https://oauth2.googleapis.com/tokeninfo',
    apiUrl: 'https://meet.googleapis.com/v2',
    siteOrigin: 'https://meet.google.com',
    allowedAddresses: MEET_HOSTS.map((host) => `${host}:443`),
  },
};
