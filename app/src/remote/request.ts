import axios, { type AxiosRequestConfig, isAxiosError } from "axios";
import { Platform } from "react-native";
import { v4 as uuid } from "uuid";
import { queryClient } from "@/common/queryClient";
import { device } from "@/remote/device";
import { isRemoteError, RemoteError, refusalOf } from "@/remote/errors";
import { againInFront } from "@/remote/inFront";
import type { Server } from "@/remote/types";

const TIMEOUT_MS = 60_000;
const MAX_WAITS = 10;

const explain = async (error: unknown, isOverdue: boolean) => {
  if (!isAxiosError<ArrayBuffer>(error) || axios.isCancel(error)) return error;
  if (error.response?.status) return refusalOf(error.response);
  if (!(await device.hasNetwork())) return new RemoteError("offline");
  // Android reports a call that ran out of time as any other network error.
  const hasTimedOut = error.code === "ETIMEDOUT" || isOverdue;
  return new RemoteError(hasTimedOut ? "timeout" : "unreachable");
};

const callOnce = async (
  { address, token }: Server,
  { timeout = TIMEOUT_MS, ...config }: AxiosRequestConfig,
) => {
  if (!address)
    throw new RemoteError(
      (await device.hasNetwork()) ? "noAddress" : "offline",
    );
  const deadline = Date.now() + timeout;
  try {
    const { data } = await axios.request<ArrayBuffer>({
      baseURL: address,
      timeout,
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
    throw await explain(error, Date.now() >= deadline);
  }
};

/** iOS asks at the first call to the local network, which may be any server's first. */
const called = new Set<string>();

/** A call to a server, which gives the reply's body. */
export const request = (server: Server, config: AxiosRequestConfig) => {
  const mayBeAsked = Platform.OS === "ios" && !called.has(server.address);
  called.add(server.address);
  return againInFront(() => callOnce(server, config), mayBeAsked);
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
