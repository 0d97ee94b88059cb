const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const PNG_SIGNATURE_BYTES = 8;
/** A chunk's length, name and checksum. */
const CHUNK_FRAME_BYTES = 12;

const textAt = (bytes: Uint8Array, at: number): string => String.fromCharCode(...bytes.subarray(at, at + 4));
const numberAt = (bytes: Uint8Array, at: number, size: number): number =>
  bytes.subarray(at, at + size).reduce((value, byte) => value * 256 + byte, 0);

export const isPng = (bytes: Uint8Array): boolean => textAt(bytes, 0) === '\x89PNG';

function pngEnds(bytes: Uint8Array): boolean {
  for (let at = PNG_SIGNATURE_BYTES; at < bytes.length; at += CHUNK_FRAME_BYTES + numberAt(bytes, at, 4)) {
    if (textAt(bytes, at + 4) === 'IEND') return true;
  }
  return false;
}

/** The headers are stepped over, since a thumbnail in them has an end of its own. A video may follow the real one. */
function jpegEnds(bytes: Uint8Array): boolean {
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) at += 2 + numberAt(bytes, at + 2, 2);
  for (at = bytes.indexOf(MARKER, at); at >= 0; at = bytes.indexOf(MARKER, at + 1)) {
    if (bytes[at + 1] === END_OF_IMAGE) return true;
  }
  return false;
}

/** Decoders on devices draw what there is of such a file, so once cropped or resized it would pass for whole. */
export function isCutOff(bytes: Uint8Array): boolean {
  if (isPng(bytes)) return !pngEnds(bytes);
  return bytes[0] === MARKER && bytes[1] === START_OF_IMAGE && !jpegEnds(bytes);
}
