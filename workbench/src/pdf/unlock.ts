import type { ByteSource } from "../bytes";
import { hasErrorCode } from "../errors";

/** `askPassword` gives null when the user declines to enter one. */
export type PdfSource = ByteSource & {
  askPassword?: (wasWrong: boolean) => Promise<string | null>;
};

/** Tries with no password, then with each that the user gives. */
export const unlock = async <Document>(
  { askPassword }: PdfSource,
  open: (password?: string) => Promise<Document>,
) => {
  for (let password: string | undefined; ;) {
    try {
      return await open(password);
    } catch (error) {
      if (!hasErrorCode(error, "passwordNeeded", "wrongPassword")) throw error;
      const answer = await askPassword?.(password !== undefined);
      if (typeof answer !== "string") throw error;
      password = answer;
    }
  }
};
