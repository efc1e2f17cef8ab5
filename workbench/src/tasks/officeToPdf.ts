import {
  readAll,
  type ReportProgress,
  saveBytes,
  type SaveOutput,
} from "../bytes";
import { WorkbenchError, type WorkbenchErrorCode } from "../errors";
import { printPages } from "../office/print/printPages";
import { symbolFontInstalled } from "../office/symbolFont";
import { watchPictures } from "../office/watchPictures";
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

/** Whoever knows an Office file's password can do anything with it. */
const ALL_PERMISSIONS = {
  annotating: true,
  contentAccessibility: true,
  copying: true,
  documentAssembly: true,
  fillingForms: true,
  modifying: true,
  printing: "highResolution",
} as const;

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
    symbolFontInstalled,
  ]);
  const explain = (error: { code?: string }): never => {
    if (error instanceof WorkbenchError) throw error;
    const cause = CAUSES[error.code ?? ""] ?? "unreadableOffice";
    throw new WorkbenchError(cause, { name });
  };
  const { pages, isDamaged, close, password } = await unlock(
    source,
    async (password) => ({
      ...(await open(bytes.slice().buffer, { name, password }).catch(explain)),
      password,
    }),
  );
  const { result: pdf, lacksPicture } = await watchPictures(() =>
    printPages(pages, (done) => onProgress?.(done / pages.length)).catch(
      explain,
    ),
  );
  if (lacksPicture) throw new WorkbenchError("unreadablePicture", { name });
  if (isDamaged()) throw new WorkbenchError("unreadableOffice", { name });
  if (pages.length === 0) throw new WorkbenchError("nothingToPrint", { name });
  close();
  if (password)
    pdf.encrypt({ userPassword: password, permissions: ALL_PERMISSIONS });
  await saveBytes(save, ".pdf", await pdf.save({ objectsPerTick: Infinity }));
};
