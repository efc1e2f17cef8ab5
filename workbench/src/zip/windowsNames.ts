/** Code page 850 from 0x80 up. `TextDecoder` does not know it. */
const UPPER_HALF =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐" +
  "└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0";

/**
 * A name that is not UTF-8 is code page 437 by the standard, but Windows in
 * western languages writes 850: the same accented letters, and more of them.
 */
export const decodeWindowsName = (bytes: Uint8Array, encoding: string) =>
  encoding === "cp437"
    ? Array.from(bytes, (byte) =>
        byte < 0x80 ? String.fromCharCode(byte) : UPPER_HALF[byte - 0x80],
      ).join("")
    : undefined;
