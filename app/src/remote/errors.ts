import {
  type ErrorCode,
  errorReplySchema,
} from "@right-click/common/api/errors";
import type { AxiosResponse } from "axios";
import { t } from "i18next";
import attempt from "lodash/attempt";
import { Platform } from "react-native";

/** What the user can mend in the server's settings. */
const SETTING_CODES = [
  "noAddress",
  "unreachable",
  "notOurServer",
  "unauthorized",
  "forbidden_origin",
] as const;

export type RemoteErrorCode =
  | ErrorCode
  | "offline"
  | "timeout"
  | "noAddress"
  | "unreachable"
  | "notOurServer";

export class RemoteError extends Error {
  override name = "RemoteError";
  /** How long the server asked the app to wait before it tries again. */
  retryAfterMs?: number;

  constructor(
    readonly code: RemoteErrorCode,
    serverMessage = "",
  ) {
    super(t(`remote.errors.${code}`, { reason: serverMessage }));
  }
}

export const isRemoteError = (
  error: unknown,
  ...codes: RemoteErrorCode[]
): error is RemoteError =>
  error instanceof RemoteError &&
  (codes.length === 0 || codes.includes(error.code));

export const isSettingError = (error: unknown) =>
  isRemoteError(error, ...SETTING_CODES);

/** No call can succeed, whatever file it carries. */
export const isConnectionError = (error: unknown): error is RemoteError =>
  isRemoteError(error, "offline", ...SETTING_CODES);

/** What to do about a connection that failed, or before there is one. */
export const adviceFor = (error?: unknown) => {
  if (isRemoteError(error, "offline")) return t("remote.advice.offline");
  const mayBeDenied =
    Platform.OS === "ios" && isRemoteError(error, "unreachable");
  return mayBeDenied
    ? `${t("remote.advice.setting")}\n${t("remote.advice.localNetwork")}`
    : t("remote.advice.setting");
};

/** For a reply that is not our server's own, such as a proxy's. */
const codeOfStatus = (status: number): RemoteErrorCode => {
  if (status === 429 || status === 503) return "busy";
  if (status === 502) return "unreachable";
  if (status === 504) return "timeout";
  return status >= 500 ? "internal_error" : "notOurServer";
};

/** Retry-After holds either seconds or a date. */
const waitOf = (retryAfter: string) =>
  /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Math.max(0, Date.parse(retryAfter) - Date.now() || 0);

export const parseBody = (body: ArrayBuffer): unknown =>
  attempt((): unknown => JSON.parse(new TextDecoder().decode(body)));

export const refusalOf = ({
  status,
  headers,
  data,
}: AxiosResponse<ArrayBuffer>) => {
  const reply = errorReplySchema.safeParse(parseBody(data)).data;
  const error = new RemoteError(
    reply?.error.code ?? codeOfStatus(status),
    reply?.error.message,
  );
  const retryAfter: unknown = headers["retry-after"];
  if (typeof retryAfter === "string") error.retryAfterMs = waitOf(retryAfter);
  return error;
};
