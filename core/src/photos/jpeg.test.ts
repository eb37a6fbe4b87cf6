import { JPEG_BASE64 } from '@loafbook/test/support/sampleJpeg';

import { LIMITS } from '../limits';
import { jpegBase64Schema } from './jpeg';

const JPEG_BYTES = atob(JPEG_BASE64);

test('accepts a JPEG', () => {
  expect(jpegBase64Schema.parse(JPEG_BASE64)).toBe(JPEG_BASE64);
});

test.each([
  ['an empty string', '', 'JPEG'],
  ['a data URL', `data:image/jpeg;base64,${JPEG_BASE64}`, 'base64'],
  ['an SVG', btoa('<svg><script>alert(1)</script></svg>'), 'JPEG'],
  ['text between JPEG markers', btoa('\xff\xd8<html></html>\xff\xd9'), 'JPEG'],
  ['a truncated JPEG', btoa(JPEG_BYTES.slice(0, -2)), 'JPEG'],
  ['too many pixels', btoa(JPEG_BYTES.replace('\x08\0\x08\0\x08', '\x08\xff\0\xff\0')), 'pixels'],
  ['too many bytes', 'A'.repeat(LIMITS.photoLength + 4), 'Too big'],
])('refuses %s', (_name, text, expectedMessage) => {
  expect(() => jpegBase64Schema.parse(text)).toThrow(expectedMessage);
});
