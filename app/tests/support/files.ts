import { openSources } from "@/files/sources";
import { phone } from "./drives/fakePhone";

const WORKSPACE_FOLDER = ["documents", "Workspace"];

/** Opens the phone's workspace, holding `{ "X/a.txt": "text", "Empty/": "" }`. */
export const seedFiles = async (files: Record<string, string | Uint8Array>) => {
  phone.drives.get("app").seed(files, WORKSPACE_FOLDER);
  await openSources();
};

export const withoutTrash = (files: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(files).filter(
      ([path]) => !path.startsWith(".right-click-trash/"),
    ),
  );

/** The workspace in the shape that `seedFiles` takes, but for its trash. */
export const readFiles = async () =>
  withoutTrash(phone.drives.get("app").dump(WORKSPACE_FOLDER));
