export const toHex = (code: number, bytes = 2) =>
  code.toString(16).padStart(2 * bytes, "0");

const writeMap = (
  kind: "bfchar" | "bfrange",
  entries: string[],
  codeBytes: number,
) => {
  const sections: string[] = [];
  while (entries.length) {
    const section = entries.splice(0, 100);
    sections.push(`${section.length} begin${kind}`, ...section, `end${kind}`);
  }
  const [first, last] = ["00", "ff"].map((byte) => byte.repeat(codeBytes));
  return [
    "/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
    "/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
    "/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
    `1 begincodespacerange <${first}> <${last}> endcodespacerange`,
    ...sections,
    "endcmap CMapName currentdict /CMap defineresource pop end end",
  ].join("\n");
};

/** Tells a viewer which character each of a font's codes stands for. */
export const writeUnicodeMap = (
  codes: Iterable<[character: string, code: number]>,
  codeBytes = 2,
) => {
  const entries = [...codes].map(([character, code]) => {
    const units = character.split("").map((unit) => toHex(unit.charCodeAt(0)));
    return `<${toHex(code, codeBytes)}> <${units.join("")}>`;
  });
  return writeMap("bfchar", entries, codeBytes);
};

/** Tells a viewer that every code stands for a space. */
export const writeBlankUnicodeMap = (codeBytes: 1 | 2) => {
  const spaces = "<0020>".repeat(256);
  const ranges = Array.from({ length: 256 ** (codeBytes - 1) }, (_, high) => {
    const [first, last] = [0, 255].map((low) =>
      toHex(256 * high + low, codeBytes),
    );
    return `<${first}> <${last}> [${spaces}]`;
  });
  return writeMap("bfrange", ranges, codeBytes);
};
