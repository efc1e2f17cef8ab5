import axios, { type AxiosRequestConfig, isAxiosError } from "axios";
import { v4 as uuid } from "uuid";
import { queryClient } from "@/common/queryClient";
import { device } from "@/remote/device";
import { isRemoteError, RemoteError, refusalOf } from "@/remote/errors";
import type { Server } from "@/remote/types";

const TIMEOUT_MS = 60_000;
const MAX_WAITS = 10;

const explain = async (error: unknown) => {
  if (!isAxiosError<ArrayBuffer>(error) || axios.isCancel(error)) return error;
  if (error.response?.status) return refusalOf(error.response);
  if (!(await device.hasNetwork())) return new RemoteError("offline");
  return new RemoteError(
    error.code === "ETIMEDOUT" ? "timeout" : "unreachable",
  );
};

/** One call to a server, which gives the reply's body. */
export const request = async (
  { address, token }: Server,
  config: AxiosRequestConfig,
) => {
  if (!address)
    throw new RemoteError(
      (await device.hasNetwork()) ? "noAddress" : "offline",
    );
  try {
    const { data } = await axios.request<ArrayBuffer>({
      baseURL: address,
      timeout: TIMEOUT_MS,
      responseType: "arraybuffer",
      transitional: { clarifyTimeoutError: true },
      ...config,
      headers: {
        ...config.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    return data;
  } catch (error) {
    throw await explain(error);
  }
};

const waitOf = (error: unknown) =>
  (isRemoteError(error) ? error.retryAfterMs : undefined) ?? Infinity;

/** Repeats a call for as long as a busy server says when to come back. */
export const withPatience = async <Result>(
  call: () => Promise<Result>,
  signal?: AbortSignal,
) => {
  const queryKey = ["remote", uuid()];
  const stopWaiting = () => void queryClient.cancelQueries({ queryKey });
  signal?.addEventListener("abort", stopWaiting);
  try {
    return await queryClient.fetchQuery({
      queryKey,
      queryFn: call,
      gcTime: 0,
      retry: (waits, error) => waits < MAX_WAITS && waitOf(error) <= TIMEOUT_MS,
      retryDelay: (_waits, error) => waitOf(error),
    });
  } finally {
    signal?.removeEventListener("abort", stopWaiting);
  }
};
