import type { MediaKind } from '@bavn/protocol';
import parseRange from 'range-parser';
import { RequestError } from '../http/RequestError';
import type { ByteRange } from './mediaFiles';

const MEDIA_TYPE_PATTERN = /^(audio|video)\/[\w.+*-]{1,64}$/;
const SUFFIX_RANGE_PATTERN = /^bytes=-[1-9]\d*$/;
const UNSATISFIABLE_RANGE = -1;
const MALFORMED_RANGE = -2;

export function stripMediaTypeParameters(contentType = ''): string {
  return contentType.replace(/;.*/, '').trim();
}

/** `contentType` must have no parameters. */
export function parseMediaType(contentType = ''): {
  kind: MediaKind;
  mimeType: string;
} {
  const match = MEDIA_TYPE_PATTERN.exec(contentType.toLowerCase());
  if (!match) {
    throw new RequestError(
      'unsupported_media_type',
      'Content-Type must be audio/* or video/*',
    );
  }
  return { mimeType: match[0], kind: match[1] as MediaKind };
}

/** Returns `null` for a header that RFC 9110 lets a server ignore: absent, malformed or with several ranges. */
export function parseByteRange(
  sizeBytes: number,
  header = '',
): ByteRange | 'unsatisfiable' | null {
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    // range-parser refuses a suffix longer than the file, which RFC 9110 defines as the whole file.
    return SUFFIX_RANGE_PATTERN.test(header)
      ? { start: 0, end: sizeBytes - 1 }
      : 'unsatisfiable';
  }
  if (
    ranges === MALFORMED_RANGE ||
    ranges.type !== 'bytes' ||
    ranges.length > 1
  ) {
    return null;
  }
  return ranges[0] ?? null;
}
