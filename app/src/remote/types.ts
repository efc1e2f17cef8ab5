import type { HealthReply } from "@right-click/common/api/health";
import type { OcrForm, OcrReply } from "@right-click/common/api/ocr";
import type { Bytes, Task } from "@/files/types";

export interface Server {
  /** Empty when none is set. */
  address: string;
  token: string;
}

/** A file's path, or bytes that were made on the device. */
export type Upload = string | Bytes;

/** Each call rejects with a `RemoteError`. Progress is that of the upload. */
export interface RemoteTools {
  /** Rejects unless the server can be reached. The other calls start with it. */
  check: () => Promise<HealthReply>;
  ocr: (file: Upload, task?: Task, fields?: OcrForm) => Promise<OcrReply>;
  /** Gives the file as a PDF whose scanned pages are flat, white and searchable. */
  cleanScan: (file: Upload, task?: Task, fields?: OcrForm) => Promise<Bytes>;
  /** Gives a PNG with transparency. */
  removeBackground: (file: Upload, task?: Task) => Promise<Bytes>;
}

export interface Device {
  /** Used until the user sets another. */
  defaultAddress: string;
  /** Any network counts: the server may be on one that has no internet. */
  hasNetwork: () => Promise<boolean>;
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  /** Reports the link that opened the app, and each later one. */
  onLink: (listener: (link: string) => void) => Promise<void>;
  /** Takes a link that has been acted on out of the address bar and history. */
  forgetLink: () => void;
  /** Bytes in the form in which the platform uploads a file. */
  stage: (bytes: Bytes) => { data: Blob | string; release: () => void };
}
