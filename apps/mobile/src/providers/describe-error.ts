import { type ErrorDetails, normalizeError } from '@saidso/core/errors/app-error';

import { i18n } from '../locales/i18n';

export function describeErrorCode(code: string, details: ErrorDetails = {}): string {
  return i18n.t(code, {
    ns: 'errors',
    replace: details,
    defaultValue: i18n.t('errors:unexpected'),
  });
}

/** Returns the user-facing text for any thrown value. */
export function describeError(error: unknown): string {
  const { code, details } = normalizeError(error);
  return describeErrorCode(code, details);
}
