import { healthReplySchema } from "@right-click/common/api/health";
import { type OcrForm, ocrReplySchema } from "@right-click/common/api/ocr";
import type { z } from "zod";
import { queryClient } from "@/common/queryClient";
import { disk } from "@/files/disk";
import type { Task } from "@/files/types";
import { platformFiles } from "@/files/volumes/platformFiles";
import { device } from "@/remote/device";
import { isRemoteError, parseBody, RemoteError } from "@/remote/errors";
import { usualPaper } from "@/remote/paper";
import { request, withPatience } from "@/remote/request";
import { loadServer } from "@/remote/server";
import type { RemoteTools, Server, Upload } from "@/remote/types";

const PROBE_TIMEOUT_MS = 10_000;
/** A long document's parts share one probe. */
const PROBE_LIFE_MS = 30_000;
/** A document is cleaned in one call, so that it keeps its bookmarks and its password. */
const WHOLE_DOCUMENT_TIMEOUT_MS = 3_600_000;
/** The server goes by a file's contents, so it is not told the name. */
const UPLOAD_NAME = "upload";

const parseReply = <Reply>(schema: z.ZodType<Reply>, body: ArrayBuffer) => {
  const reply = schema.safeParse(parseBody(body));
  if (!reply.success) throw new RemoteError("notOurServer");
  return reply.data;
};

/** Asks a server how it is, which also tests the token. */
export const probe = async (server: Server) => {
  try {
    const config = { url: "/health", timeout: PROBE_TIMEOUT_MS };
    return parseReply(healthReplySchema, await request(server, config));
  } catch (error) {
    if (isRemoteError(error, "timeout")) throw new RemoteError("unreachable");
    if (isRemoteError(error, "not_found"))
      throw new RemoteError("notOurServer");
    throw error;
  }
};

/** With no network the server is still asked: it may be on this very machine. */
const check = async () => {
  const server = await loadServer();
  return queryClient.fetchQuery({
    queryKey: ["health", server],
    queryFn: () => probe(server),
    staleTime: (await device.hasNetwork()) ? PROBE_LIFE_MS : 0,
  });
};

const post = async (
  url: string,
  file: Upload,
  { signal, onProgress }: Task = {},
  fields: OcrForm = {},
  timeout?: number,
) => {
  await check();
  const server = await loadServer();
  const { data, release } =
    typeof file === "string"
      ? { data: await disk.expose(file), release: undefined }
      : device.stage(file);

  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, value);
  form.append("file", platformFiles.toFormPart({ name: UPLOAD_NAME, data }));

  const send = () =>
    request(server, {
      method: "post",
      url,
      data: form,
      signal,
      timeout,
      // Without it, axios on Android labels the form as URL-encoded.
      headers: { "Content-Type": "multipart/form-data" },
      onUploadProgress:
        onProgress && (({ progress = 0 }) => onProgress(progress)),
    });
  return withPatience(send, signal).finally(release);
};

export const remoteTools: RemoteTools = {
  check,
  ocr: async (file, task, fields) =>
    parseReply(ocrReplySchema, await post("/ocr", file, task, fields)),
  cleanScan: async (file, task, fields) =>
    new Uint8Array(
      await post(
        "/ocr",
        file,
        task,
        { clean: "auto", paper: usualPaper(), ...fields, format: "pdf" },
        WHOLE_DOCUMENT_TIMEOUT_MS,
      ),
    ),
  removeBackground: async (file, task) =>
    new Uint8Array(await post("/background-removal", file, task)),
};
