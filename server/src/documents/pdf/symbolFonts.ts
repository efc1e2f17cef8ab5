/** Symbol fonts have no characters of their own, and use private ones from here on. */
const PRIVATE_START = 0xf000;

const from = (first: number, characters: string) =>
  [...characters].map((text, at): [number, string] => [first + at, text]);

const each = (codes: number[], text: string) =>
  codes.map((code): [number, string] => [code, text]);

const BULLETS = each([0x6c, 0x6e, 0x76, 0xa7, 0xb7, 0xd8, 0xfc], "•");

const FONTS: [name: RegExp, characters: Map<number, string>][] = [
  [
    /wingdings.?2/i,
    new Map([...each([0x2a, 0xa3], "☐"), ...from(0x51, "☒☒☒☒")]),
  ],
  [
    /wingdings(?!.?3)/i,
    new Map([
      ...BULLETS,
      ...each([0x6f, 0x70, 0x71, 0x72, 0xa8], "☐"),
      ...each([0x78, 0xfd, 0xfe], "☒"),
      ...from(0xdf, "←→↑↓"),
    ]),
  ],
  [
    /(^|\+)symbol/i,
    new Map([
      ...from(0x21, "!∀#∃%&∋()∗+,−./0123456789:;<=>?≅"),
      ...from(0x41, "ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_"),
      ...from(0x61, "αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼"),
      ...from(0xa2, "′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…"),
      ...from(0xd2, "®©™∏√⋅"),
    ]),
  ],
  [/^/, new Map(BULLETS)],
];

/** What a private character shows in the font of this name, if that is known. */
export const symbolIn = (fontName: string, code: number) =>
  code >> 8 === PRIVATE_START >> 8
    ? FONTS.find(([name]) => name.test(fontName))?.[1].get(code - PRIVATE_START)
    : undefined;
