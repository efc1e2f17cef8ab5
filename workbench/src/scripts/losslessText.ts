/*
 * The shell turns bytes into text and back wherever outputs meet, as in a loop,
 * which changes all that is not UTF-8. The build gives it these two classes,
 * which carry such bytes as lone surrogates, as Python's "surrogateescape" does.
 */
import { concatBytes } from "@right-click/common/pictures/binary";

const ESCAPE = 0xdc00;
const FIRST_NON_ASCII = 0x80;
const ESCAPED_BYTE = /[\udc80-\udcff]/u;
/** A run that holds only ASCII and escapes, whose low bytes are its bytes. */
const ESCAPED_RUN = /([\udc80-\udcff][\0-\x7f\udc80-\udcff]*)/u;
/** As many arguments as a call may safely have. */
const CALL_LENGTH = 8192;

const strictUtf8 = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true });

export class LosslessDecoder {
  decode(bytes: Uint8Array) {
    try {
      return strictUtf8.decode(bytes);
    } catch {
      const units = Uint16Array.from(bytes, (byte) =>
        byte < FIRST_NON_ASCII ? byte : ESCAPE + byte,
      );
      let text = "";
      for (let at = 0; at < units.length; at += CALL_LENGTH)
        text += String.fromCharCode(...units.subarray(at, at + CALL_LENGTH));
      return text;
    }
  }
}

/** Each character's low byte. */
export const lowBytes = (text: string) =>
  new Uint8Array(text.length).map((_, at) => text.charCodeAt(at));

export class LosslessEncoder extends TextEncoder {
  override encode(text = "") {
    if (!ESCAPED_BYTE.test(text)) return super.encode(text);
    return concatBytes(
      text
        .split(ESCAPED_RUN)
        .map((part, index) =>
          index % 2 ? lowBytes(part) : super.encode(part),
        ),
    );
  }
}
