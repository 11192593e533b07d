const SIGNATURE_BYTE_COUNT = 8;
/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD_BYTE_COUNT = 12;
const COLOR_TYPE_OFFSET = 25;
const ALPHA_CHANNEL_FLAG = 4;

/** True when `png` has an alpha channel or a tRNS chunk. */
export function hasPngTransparency(png: ArrayBuffer): boolean {
  const view = new DataView(png);
  if (view.getUint8(COLOR_TYPE_OFFSET) & ALPHA_CHANNEL_FLAG) return true;
  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + CHUNK_OVERHEAD_BYTE_COUNT <= png.byteLength) {
    const chunkType = String.fromCharCode(...new Uint8Array(png, offset + 4, 4));
    if (chunkType === 'tRNS') return true;
    offset += view.getUint32(offset) + CHUNK_OVERHEAD_BYTE_COUNT;
  }
  return false;
}
