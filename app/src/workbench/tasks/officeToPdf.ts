import { PDFDocument } from "@cantoo/pdf-lib";
import { createTextWriter } from "@right-click/common/export/pdf/invisibleText";

import {
  readAll,
  type ReportProgress,
  saveBytes,
  type SaveOutput,
} from "../bytes";
import { WorkbenchError } from "../errors";
import { encodeImage } from "../image/encodeImage";
import { pixelsPerPoint } from "../image/geometry";
import { type PdfSource, unlock } from "../pdf/unlock";

type Input = {
  source: PdfSource;
  save: SaveOutput;
  onProgress?: ReportProgress;
};

const JPEG_QUALITY = 85;

const importReader = (name: string) => {
  if (/\.docx$/i.test(name)) return import("../office/openDocx");
  if (/\.pptx$/i.test(name)) return import("../office/openPptx");
  return import("../office/openXlsx");
};

const explain = (error: unknown, name: string) => {
  const { code } = error as { code?: string };
  if (code === "encrypted")
    return new WorkbenchError("passwordNeeded", { name });
  if (code === "invalid-password")
    return new WorkbenchError("wrongPassword", { name });
  return new WorkbenchError("unreadableOffice", { name });
};

/** Each page is a picture, with its text laid over it to select and search. */
export const officeToPdf = async ({ source, save, onProgress }: Input) => {
  const { name } = source;
  const [{ open }, bytes] = await Promise.all([
    importReader(name),
    readAll(source),
  ]);
  const { pages, close } = await unlock(source, (password) =>
    open(bytes.slice().buffer, password).catch((error: unknown) => {
      throw explain(error, name);
    }),
  );
  if (pages.length === 0) throw new WorkbenchError("nothingToPrint", { name });

  const document = await PDFDocument.create({ updateMetadata: false });
  const writeText = createTextWriter(document);
  for (const [index, { size, draw }] of pages.entries()) {
    const { canvas, lines } = await draw(pixelsPerPoint(size));
    const jpeg = await encodeImage(canvas, "jpeg", JPEG_QUALITY);
    const page = document.addPage([size.width, size.height]);
    page.drawImage(await document.embedJpg(jpeg), size);
    writeText(page, canvas, lines);
    onProgress?.((index + 1) / pages.length);
  }
  close();
  await saveBytes(save, ".pdf", await document.save());
};
