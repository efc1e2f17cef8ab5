import {
  arrayAsString,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFParser,
  PDFRawStream,
  PDFStream,
  PDFString,
  typedArrayFor,
  type LoadOptions,
  type PDFObject,
  type PDFRef,
} from "@cantoo/pdf-lib";

/** The key of an encrypted document, with the dictionary that describes it. */
export type Cipher = NonNullable<ConstructorParameters<typeof PDFParser>[5]>;

/** Escapes decrypted strings, which pdf-lib takes to be escaped already. */
class DecryptingParser extends PDFParser {
  protected override parseString(ref?: PDFRef) {
    const text = super.parseString(ref);
    if (!ref) return text;
    return PDFString.of(text.asString().replace(/[\\()]/g, "\\$&"));
  }
}

const ciphers = new WeakMap<Uint8Array, Cipher>();
const createParser = PDFParser.forBytesWithOptions;

// pdf-lib shows a document's cipher only to its parser. With any other key, the
// owner's password and the permissions would be lost.
PDFParser.forBytesWithOptions = (...options) => {
  const [bytes, , , , , cipher] = options;
  if (!cipher) return createParser(...options);
  ciphers.set(bytes, cipher);
  return new DecryptingParser(...options);
};

export const loadWithCipher = async (
  bytes: Uint8Array,
  options: LoadOptions,
) => {
  const document = await PDFDocument.load(bytes, options);
  return { document, cipher: ciphers.get(bytes) };
};

/** A copy of the object as the encrypted file stores it under `ref`. */
export const encryptObject = (
  object: PDFObject,
  ref: PDFRef,
  cipher: Cipher,
): PDFObject => {
  const transform = cipher.createCipherTransform(
    ref.objectNumber,
    ref.generationNumber,
  );
  const encrypt = (bytes: Uint8Array) =>
    typedArrayFor(transform.encryptString(arrayAsString(bytes)));
  const copyDictionary = (dictionary: PDFDict) =>
    PDFDict.fromMapWithContext(
      new Map(dictionary.entries().map(([key, value]) => [key, copy(value)])),
      dictionary.context,
    );
  const copy = (value: PDFObject): PDFObject => {
    if (value instanceof PDFString || value instanceof PDFHexString) {
      return PDFHexString.fromBytes(encrypt(value.asBytes()));
    }
    if (value instanceof PDFStream) {
      return PDFRawStream.of(
        copyDictionary(value.dict),
        encrypt(value.getContents()),
      );
    }
    if (value instanceof PDFArray)
      return cipher.dict.context.obj(value.asArray().map(copy));
    return value instanceof PDFDict ? copyDictionary(value) : value;
  };
  return copy(object);
};
