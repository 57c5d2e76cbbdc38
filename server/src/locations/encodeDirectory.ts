import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { computeSha256 } from '../crypto.ts';
import type { Directory } from './schemas.ts';

export type ContentEncoding = 'br' | 'gzip' | 'identity';

export interface EncodedDirectory {
  /** The same on every server that holds this version. */
  contentHash: string;
  bodies: Record<ContentEncoding, Uint8Array<ArrayBuffer>>;
}

/** The default quality, 11, takes seconds on a directory of this size. */
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };

const compressWithBrotli = promisify(zlib.brotliCompress);
const compressWithGzip = promisify(zlib.gzip);

export async function encodeDirectory(directory: Directory): Promise<EncodedDirectory> {
  const json = JSON.stringify(directory);
  const identity = Buffer.from(json);
  const [br, gzip] = await Promise.all([compressWithBrotli(identity, BROTLI_OPTIONS), compressWithGzip(identity)]);
  return { contentHash: computeSha256(json), bodies: { br, gzip, identity } };
}
