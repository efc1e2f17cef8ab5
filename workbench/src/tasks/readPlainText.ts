import { type ByteSource, readAll } from "../bytes";
import { decodeText } from "../decodeText";
import { WorkbenchError } from "../errors";

export const readPlainText = async ({
  source,
  maxBytes = Infinity,
}: {
  source: ByteSource;
  maxBytes?: number;
}) => {
  const bytes = await readAll({
    ...source,
    size: Math.min(source.size, maxBytes),
  });
  const text = decodeText(bytes, { isCut: source.size > maxBytes });
  if (text === null) throw new WorkbenchError("notText", { name: source.name });
  return text;
};
