import type { ErrorCode } from '../../lib/apiError';

/** Texts by API error code. A code without a text reads as `unknown`. */
export const errors = {
  unknown: 'Something went wrong on our side. Please try again.',
  network: "Can't reach Peron. Check your connection and try again.",
  timeout: 'Peron is taking too long to answer. Please try again.',
} satisfies Partial<Record<ErrorCode, string>>;
