import { concatBytes, tagBytes } from "@right-click/common/pictures/binary";
import type { Entry } from "@zip.js/zip.js/lib/zip-core.js";

/** Code page 850 from 0x80 up. `TextDecoder` does not know it. */
const UPPER_HALF =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐" +
  "└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0";

const fromWestern = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : UPPER_HALF[byte - 0x80],
  ).join("");

/** Words of another script. A Western name has an accent only here and there. */
const OTHER_SCRIPT = /[^\0-\x7f]{4}/;

/** What zip.js made of a name that is not UTF-8: a character of each byte. */
const isLegacy = ({ filename, rawFilename, filenameUTF8 }: Entry) =>
  !filenameUTF8 &&
  /[^\0-\x7f]/.test(filename) &&
  filename.length === rawFilename.length;

/**
 * A name that is not UTF-8 is code page 437 by the standard, but Windows writes its
 * own: 850 in western languages. One guess for all the names tells any other.
 */
export const namesOf = async (entries: Entry[]) => {
  const legacy = entries.filter(isLegacy);
  let decode = fromWestern;
  if (legacy.some(({ filename }) => OTHER_SCRIPT.test(filename))) {
    const { guessEncoding } = await import("../decodeText");
    const sample = concatBytes(
      legacy.flatMap(({ rawFilename }) => [rawFilename, tagBytes("\n")]),
    );
    const decoder = new TextDecoder(guessEncoding(sample));
    decode = (bytes) => decoder.decode(bytes);
  }
  return entries.map((entry) =>
    isLegacy(entry) ? decode(entry.rawFilename) : entry.filename,
  );
};
