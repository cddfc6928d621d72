const COMMON = {
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
  'referrer-policy': 'no-referrer',
  // Browsers heed this only over HTTPS.
  'strict-transport-security': 'max-age=31536000',
};

export const API_HEADERS = { ...COMMON, 'content-security-policy': "default-src 'none'" };

export function headersForPages(sentryDsn: string | undefined): Record<string, string> {
  const policy = [
    "default-src 'self'",
    // React Native for Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    `connect-src 'self' blob: data: ${sentryDsn ? new URL(sentryDsn).origin : ''}`,
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    ...COMMON,
    'content-security-policy': policy.join('; '),
    'cross-origin-opener-policy': 'same-origin',
  };
}
