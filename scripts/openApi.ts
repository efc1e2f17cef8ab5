import {
  errorReplySchema,
  statusByErrorCode,
} from "@right-click/common/api/errors";
import { healthReplySchema } from "@right-click/common/api/health";
import { ocrFieldsSchema, ocrReplySchema } from "@right-click/common/api/ocr";
import { lineSchema, pageLayoutSchema } from "@right-click/common/page/layout";
import { quadSchema } from "@right-click/common/page/words";
import { z } from "zod";
import { description, name, version } from "../package.json";

const fileSchema = z.strictObject({
  file: z.file().describe("Known by its content, not by its name."),
});

const namedSchemas = {
  OcrForm: fileSchema.extend(ocrFieldsSchema.shape),
  ImageForm: fileSchema,
  OcrReply: ocrReplySchema,
  HealthReply: healthReplySchema,
  ErrorReply: errorReplySchema,
  Page: pageLayoutSchema,
  Line: lineSchema,
  Box: quadSchema,
};

const uri = (id: string) => `#/components/schemas/${id}`;

const componentSchemas = () => {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(namedSchemas))
    registry.add(schema, { id });
  const { schemas } = z.toJSONSchema(registry, { io: "input", uri });
  // OpenAPI gives a component both of these by where it stands.
  for (const schema of Object.values(schemas)) {
    delete schema.$id;
    delete schema.$schema;
  }
  return schemas;
};

const contentOf = (type: string, id: keyof typeof namedSchemas) => ({
  [type]: { schema: { $ref: uri(id) } },
});

const form = (id: keyof typeof namedSchemas) => ({
  required: true,
  content: contentOf("multipart/form-data", id),
});

const replies = (description: string, content: object) => ({
  200: { description, content },
  default: { $ref: "#/components/responses/Failure" },
});

const failure = {
  description: `Codes and their statuses: ${Object.entries(statusByErrorCode)
    .map(([code, status]) => `${code} ${status}`)
    .join(", ")}.`,
  headers: {
    "Retry-After": {
      description: "Seconds to wait. Sent with busy and too_many_requests.",
      schema: { type: "integer" },
    },
  },
  content: contentOf("application/json", "ErrorReply"),
};

export const openApi = {
  openapi: "3.1.0",
  info: { title: name, description, version },
  servers: [{ url: "http://127.0.0.1:3000" }],
  security: [{ token: [] }, {}],
  paths: {
    "/ocr": {
      post: {
        operationId: "ocr",
        summary: "Read the text of a PDF or an image",
        requestBody: form("OcrForm"),
        responses: replies("The text, or the file that `format` names.", {
          ...contentOf("application/json", "OcrReply"),
          "text/plain": {},
          "text/markdown": {},
          "text/csv": {},
          "application/vnd.openxmlformats-officedocument.wordprocessingml.document":
            {},
          "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet":
            {},
          "application/pdf": {},
        }),
      },
    },
    "/background-removal": {
      post: {
        operationId: "removeBackground",
        summary: "Make an image's background transparent",
        requestBody: form("ImageForm"),
        responses: replies("The cut-out, at the source's size.", {
          "image/png": {},
        }),
      },
    },
    "/health": {
      get: {
        operationId: "health",
        summary: "Say which engine is reading",
        responses: replies(
          "The server is up.",
          contentOf("application/json", "HealthReply"),
        ),
      },
    },
  },
  components: {
    securitySchemes: { token: { type: "http", scheme: "bearer" } },
    responses: { Failure: failure },
    schemas: componentSchemas(),
  },
};
