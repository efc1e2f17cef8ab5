import { FileError } from "@/files/errors";
import { createFolder } from "@/files/output";
import { occupantsOf } from "@/files/read";

/** A typed name is meant exactly, so a taken one is refused rather than numbered. */
export const createNamedFolder = async (parent: string, typed: string) => {
  const name = typed.trim();
  if ((await occupantsOf(parent)).find(name)) {
    throw new FileError("exists", name);
  }
  return createFolder(parent, name);
};
