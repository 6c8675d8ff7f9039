/** A most-significant-bit-first CRC that starts at zero, as FLAC and Ogg use. */
export function crcFunction(bits: 8 | 16 | 32, polynomial: number): (data: Uint8Array) => number {
  const table = Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte << 24;
    for (let bit = 0; bit < 8; bit++) crc = (crc << 1) ^ (crc < 0 ? polynomial << (32 - bits) : 0);
    return crc;
  });
  return (data) => {
    let crc = 0;
    for (let at = 0; at < data.length; at++) crc = (crc << 8) ^ (table[(crc >>> 24) ^ (data[at] ?? 0)] ?? 0);
    return crc >>> (32 - bits);
  };
}
