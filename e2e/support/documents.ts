import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from "@zip.js/zip.js";
import { PDFDocument } from "@cantoo/pdf-lib";

const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = "application/vnd.openxmlformats-officedocument";

/** A page of 200 by 300 points for each text, changed further by `edit`. */
export const makePdf = async (
  texts: string[],
  edit?: (document: PDFDocument) => void,
) => {
  const document = await PDFDocument.create();
  for (const text of texts) {
    document.addPage([200, 300]).drawText(text, { x: 20, y: 250, size: 14 });
  }
  edit?.(document);
  return document.save();
};

/** Targets by their type. The first is "rId1". */
const relations = (targets: Record<string, string>) => {
  const items = Object.entries(targets).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join("")}</Relationships>`;
};

/** The first of the parts is the main one, of the given content type. */
const makePackage = async (
  type: string,
  parts: Record<string, string | Uint8Array>,
) => {
  const [main] = Object.keys(parts);
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, part] of Object.entries({
    "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Override PartName="/${main}" ContentType="${TYPES}.${type}.main+xml"/></Types>`,
    "_rels/.rels": relations({ officeDocument: main }),
    ...parts,
  })) {
    await zip.add(
      name,
      new Uint8ArrayReader(new Uint8Array(Buffer.from(part))),
    );
  }
  return zip.close();
};

/** A4, with a paragraph for each piece of WordprocessingML. */
export const makeDocx = (paragraphs: string[]) =>
  makePackage("wordprocessingml.document", {
    "word/document.xml": `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${paragraphs.map((xml) => `<w:p>${xml}</w:p>`).join("")}<w:sectPr><w:pgSz w:w="11906" w:h="16838"/></w:sectPr></w:body></w:document>`,
  });

/** One slide of 720 by 405 points, whose top left quarter is a red text box. `picture` fills the slide behind it. */
export const makePptx = (text: string, picture?: string) => {
  const background = picture
    ? `<p:bg><p:bgPr><a:blipFill><a:blip r:embed="rId1"/><a:stretch/></a:blipFill></p:bgPr></p:bg>`
    : "";
  const spaces = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONS}"`;
  return makePackage("presentationml.presentation", {
    "ppt/presentation.xml": `<p:presentation ${spaces}><p:sldIdLst><p:sldId id="256" r:id="rId1"/></p:sldIdLst><p:sldSz cx="9144000" cy="5143500"/></p:presentation>`,
    "ppt/_rels/presentation.xml.rels": relations({
      slide: "slides/slide1.xml",
    }),
    ...(picture && {
      "ppt/slides/_rels/slide1.xml.rels": relations({
        image: "../media/a.png",
      }),
      "ppt/media/a.png": picture,
    }),
    "ppt/slides/slide1.xml": `<p:sld ${spaces}><p:cSld>${background}<p:spTree><p:sp><p:nvSpPr><p:cNvPr id="2" name="Box"/><p:cNvSpPr/><p:nvPr/></p:nvSpPr><p:spPr><a:xfrm><a:off x="0" y="0"/><a:ext cx="4572000" cy="2571750"/></a:xfrm><a:prstGeom prst="rect"/><a:solidFill><a:srgbClr val="FF0000"/></a:solidFill></p:spPr><p:txBody><a:bodyPr anchor="t"/><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sp></p:spTree></p:cSld></p:sld>`,
  });
};

/**
 * `setup` is SpreadsheetML to follow the cells, and `names` the defined names.
 * A row that is a string is SpreadsheetML too, in which style 1 is turned upwards.
 */
export const makeXlsx = (
  rows: (string[] | string)[],
  setup = "",
  names = "",
  headerPicture?: Uint8Array,
) => {
  const space = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  const cell = (text: string, column: number, row: number) =>
    `<c r="${String.fromCharCode(65 + column)}${row}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const data = rows.map((texts, index) =>
    typeof texts === "string"
      ? texts
      : `<row r="${index + 1}">${texts.map((text, column) => cell(text, column, index + 1)).join("")}</row>`,
  );
  return makePackage("spreadsheetml.sheet", {
    "xl/workbook.xml": `<workbook ${space} xmlns:r="${RELATIONS}"><sheets><sheet name="One" sheetId="1" r:id="rId1"/></sheets><definedNames>${names}</definedNames></workbook>`,
    "xl/_rels/workbook.xml.rels": relations({
      worksheet: "worksheets/sheet1.xml",
      styles: "styles.xml",
    }),
    "xl/styles.xml": `<styleSheet ${space}><fonts><font><sz val="11"/><name val="Calibri"/></font></fonts><cellXfs><xf/><xf applyAlignment="1"><alignment textRotation="90" wrapText="1"/></xf></cellXfs></styleSheet>`,
    ...(headerPicture && {
      "xl/worksheets/_rels/sheet1.xml.rels": relations({
        vmlDrawing: "../header.vml",
      }),
      "xl/header.vml": `<xml><v:shape id="LH" style="width:200pt;height:4in"><v:imagedata o:relid="rId1"/></v:shape></xml>`,
      "xl/_rels/header.vml.rels": relations({ image: "logo.png" }),
      "xl/logo.png": headerPicture,
    }),
    "xl/worksheets/sheet1.xml": `<worksheet ${space} xmlns:r="${RELATIONS}"><sheetData>${data.join("")}</sheetData>${setup}</worksheet>`,
  });
};
