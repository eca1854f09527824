import { z } from 'zod';

/** An HTTP or HTTPS address that paths can be appended to. The output has no trailing slash. */
export const baseUrlSchema = z
  .url({
    protocol: /^https?$/,
    abort: true,
    error: 'expected a URL that starts with http:// or https://',
  })
  .regex(/^[^@?#]*$/, 'expected a URL without credentials, query or fragment')
  .transform((url) => url.replace(/\/$/, ''));
