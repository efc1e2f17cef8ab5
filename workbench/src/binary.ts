import type { Bytes } from "./bytes";

export const concatBytes = (parts: ArrayLike<number>[]): Bytes => {
  const bytes = new Uint8Array(parts.reduce((sum, p) => sum + p.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
};

export const areEqual = (one: Uint8Array, other: Uint8Array) => {
  if (one.length !== other.length) return false;
  for (let at = 0; at < one.length; at++) {
    if (one[at] !== other[at]) return false;
  }
  return true;
};

export const viewOf = ({ buffer, byteOffset, byteLength }: Uint8Array) =>
  new DataView(buffer, byteOffset, byteLength);

/** A character a byte, for matching the tags that binary formats hold. */
export const tagAt = (bytes: Uint8Array, offset: number, length: number) =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

export const tagBytes = (tag: string) =>
  Array.from(tag, (character) => character.charCodeAt(0));

export const littleEndian = (size: 2 | 4, ...values: number[]) =>
  values.flatMap((value) =>
    Array.from({ length: size }, (_, index) => (value >>> (8 * index)) & 0xff),
  );

export const bigEndian = (size: 2 | 4, ...values: number[]) =>
  values.flatMap((value) => littleEndian(size, value).reverse());
