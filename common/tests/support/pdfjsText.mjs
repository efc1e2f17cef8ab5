import { readFileSync } from "node:fs";

import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

const [file, password] = process.argv.slice(2);
const data = new Uint8Array(readFileSync(file));
const document = await getDocument({ data, password, verbosity: 0 }).promise;
const { items } = await (await document.getPage(1)).getTextContent();
console.log(items.map((item) => item.str + (item.hasEOL ? "\n" : "")).join(""));
