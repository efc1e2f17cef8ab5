import type { Selection } from "@/files/selection";
import type { FileEntry } from "@/files/types";
import type { SizeTemplate } from "@/storage/sizeTemplates";
import type { Template } from "@/storage/templates";
import type { Goal } from "@/storage/unfinishedJobs";

/** Where a result opens: at a search's hit, or at the first word to check. */
export type Start = { pageNumber: number; query: string } | "doubt";

export interface OcrOptions {
  goal?: Goal;
  /** With it, nothing is sent to the server until the user asks. */
  start?: Start;
  /** Shows this batch's list, or steps through its files from the one selected. */
  batchId?: string;
}

export type ToolkitTab = "ocr" | "merge" | "office";

/** Every screen, by the name that `navigate` takes, with what it is given. */
export interface ScreenParams {
  AppCleanup: undefined;
  Background: Selection;
  BatchRename: Selection;
  Browser: undefined;
  ColourPicker: Selection;
  ConvertToolkit: Selection & OcrOptions & { tab: ToolkitTab };
  Crop: Selection;
  EncryptedZip: Selection;
  FavouriteApp: undefined;
  Favourites: undefined;
  FolderIcon: Selection;
  IconSet: Selection;
  ImageConvert: Selection;
  LinkedApp: { id?: string };
  MenuEditor: undefined;
  NewFile: Selection;
  /** `siblings` are the files that can be stepped through, this one among them. */
  Preview: { entry: FileEntry; siblings?: FileEntry[] };
  Privacy: Selection;
  Resize: Selection;
  Scan: Pick<Selection, "folder">;
  ScriptEditor: { id?: string };
  ScriptLog: { jobId: string; name: string; folder: string };
  Scripts: Selection | undefined;
  Server: undefined;
  Settings: undefined;
  SizeTemplate: { template?: SizeTemplate };
  TemplateEditor: { template?: Template };
  Templates: undefined;
  Trash: undefined;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}
