import {
  readAll,
  type ReportProgress,
  saveBytes,
  type SaveOutput,
} from "../bytes";
import { WorkbenchError, type WorkbenchErrorCode } from "../errors";
import { printPages } from "../office/print/printPages";
import { type PdfSource, unlock } from "../pdf/unlock";

type Input = {
  source: PdfSource;
  save: SaveOutput;
  onProgress?: ReportProgress;
};

/** By the codes of the library that reads the files. */
const CAUSES: Partial<Record<string, WorkbenchErrorCode>> = {
  encrypted: "passwordNeeded",
  "invalid-password": "wrongPassword",
  "unsupported-encryption": "oldOffice",
  "legacy-binary-format": "oldOffice",
  "ooxml-resource-limit": "officeTooLarge",
};

const importReader = (name: string) => {
  if (/\.docx$/i.test(name)) return import("../office/openDocx");
  if (/\.pptx$/i.test(name)) return import("../office/openPptx");
  return import("../office/openXlsx");
};

export const officeToPdf = async ({ source, save, onProgress }: Input) => {
  const { name } = source;
  const [{ open }, bytes] = await Promise.all([
    importReader(name),
    readAll(source),
  ]);
  const explain = (error: { code?: string }): never => {
    const cause = CAUSES[error.code ?? ""] ?? "unreadableOffice";
    throw new WorkbenchError(cause, { name });
  };
  const { pages, isDamaged, close } = await unlock(source, (password) =>
    open(bytes.slice().buffer, { name, password }).catch(explain),
  );
  const pdf = await printPages(pages, (done) =>
    onProgress?.(done / pages.length),
  ).catch(explain);
  if (isDamaged()) throw new WorkbenchError("unreadableOffice", { name });
  if (pages.length === 0) throw new WorkbenchError("nothingToPrint", { name });
  close();
  await saveBytes(save, ".pdf", pdf);
};
