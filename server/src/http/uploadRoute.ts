import type { RequestHandler, Response } from "express";
import type { z } from "zod";
import { ApiError } from "@/apiError";
import { createAdmission } from "@/http/admission";
import { receiveUpload } from "@/http/upload";
import { log } from "@/log";
import type { Pool, Workers } from "@/workers/pool";

/** An upload that has been let in, with its share of the threads. */
export type Job<Fields> = {
  file: Uint8Array;
  fields: Fields;
  workers: Workers;
  /** Aborts when the reply is sent or the caller hangs up. */
  signal: AbortSignal;
};

export type UploadRoute<Fields> = {
  fieldsSchema: z.ZodType<Fields>;
  reply: (job: Job<Fields>, response: Response) => Promise<Response>;
};

const describeIssue = (issue: z.core.$ZodIssue) =>
  issue.path.length > 0
    ? `Field "${issue.path.join(".")}": ${issue.message}.`
    : `${issue.message}.`;

/** A blank field counts as absent, as HTML forms send every one. */
const parseFields = <Fields>(
  schema: z.ZodType<Fields>,
  fields: Record<string, string>,
) => {
  const filled = Object.entries(fields).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  const causes = result.error.issues.map(describeIssue);
  throw new ApiError("invalid_field", causes.join(" "));
};

/** Makes handlers that share one capacity, and whose work stops on a hang-up. */
export const createUploadHandlers = (pool: Pool) => {
  const admit = createAdmission();

  return <Fields>({
      fieldsSchema,
      reply,
    }: UploadRoute<Fields>): RequestHandler =>
    async (request, response) => {
      const startedAt = performance.now();
      const ended = new AbortController();
      const { signal } = ended;
      response.on("close", () => {
        ended.abort();
        const status = response.writableFinished
          ? response.statusCode
          : "hung up";
        const ms = Math.round(performance.now() - startedAt);
        log.info({ path: request.path, status, ms });
      });

      const { holdBytes, takePlace } = admit(signal);
      const upload = await receiveUpload(request, holdBytes);
      takePlace();
      const fields = parseFields(fieldsSchema, upload.fields);
      const workers = pool.share(signal);
      await reply({ file: upload.file, fields, workers, signal }, response);
    };
};
