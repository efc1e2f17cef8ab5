import { createRequire } from "node:module";
import type { Plane } from "@/ink/inkMask";
import { type Language, readLanguageData } from "@/ocr/tesseract/languages";

/** The part of Tesseract's C++ interface that is used here. */
export type Session = {
  Init: (folder: string, language: string, engineMode: number) => number;
  SetVariable: (name: string, value: string) => boolean;
  SetImageFile: () => number;
  GetTSVText: (page: number) => string;
  GetUTF8Text: () => string;
  IsValidWord: (word: string) => number;
  DetectOS: (results: ScriptResults) => boolean;
};

type ScriptResults = {
  best_result: {
    script_id: number;
    sconfidence: number;
    orientation_id: number;
    oconfidence: number;
  };
  unicharset: { get_script_from_script_id: (id: number) => string };
};

export type Core = {
  TessBaseAPI: new () => Session;
  OSResults: new () => ScriptResults;
  destroy: (object: object) => void;
  FS: {
    writeFile: (path: string, data: Uint8Array) => void;
    unlink: (path: string) => void;
  };
};

const require = createRequire(import.meta.url);

/** The build that has both the LSTM reader and the older script detector. */
const startCore =
  require("tesseract.js-core/tesseract-core-simd") as () => Promise<Core>;

export const ENGINE_MODE = { legacy: 0, lstm: 1 };
/** Each open language holds about 15 MB. */
const MAX_SESSIONS = 12;

let core: Promise<Core> | undefined;
/** This thread's open languages, least recently used first. */
const sessions = new Map<string, Session>();

const openSession = (
  { TessBaseAPI, FS }: Core,
  { code, file }: Language,
  engineMode: number,
) => {
  const path = `/${code}.traineddata`;
  FS.writeFile(path, readLanguageData(file));
  const session = new TessBaseAPI();
  // Its remarks would otherwise reach the server's log, and can quote the page.
  session.SetVariable("debug_file", "/dev/null");
  const status = session.Init("/", code, engineMode);
  FS.unlink(path);
  session.SetVariable("user_defined_dpi", "300");
  if (status !== 0) throw new Error(`Tesseract cannot load ${file}`);
  return session;
};

/** Runs `use` on a session of the language that is open on this thread; `show` gives it a picture. */
export const withSession = async <Result>(
  language: Language,
  engineMode: number,
  use: (session: Session, show: (picture: Plane) => void, core: Core) => Result,
) => {
  const loaded = await (core ??= startCore());
  const session =
    sessions.get(language.file) ?? openSession(loaded, language, engineMode);
  sessions.delete(language.file);
  sessions.set(language.file, session);
  for (const [file, unused] of [...sessions].slice(0, -MAX_SESSIONS)) {
    loaded.destroy(unused);
    sessions.delete(file);
  }
  const show = ({ data, width, height }: Plane) => {
    loaded.FS.writeFile(
      "/input",
      Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]),
    );
    session.SetImageFile();
    loaded.FS.unlink("/input");
  };
  return use(session, show, loaded);
};
