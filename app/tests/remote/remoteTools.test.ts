import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import axios, { AxiosError } from "axios";
import { AppState } from "react-native";
import { applyLanguage } from "@/i18n/i18n";
import { adviceFor } from "@/remote/errors";
import { queryClient } from "@/common/queryClient";
import { remoteTools } from "@/remote/remoteTools";
import { saveServer, serverSchema } from "@/remote/server";
import { seedFiles } from "../support/files";

jest.mock("@/files/volumes/platformFiles", () => ({
  platformFiles: { toFormPart: () => "file" },
}));

const FILE = "/workspace/a.png";
const HEALTH = { status: "ok", version: "1.0.0", engine: "pp-ocrv6" };
const [[netInfoOptions]] = jest.mocked(NetInfo.configure).mock.calls;

let calls;

const reply =
  (body, status = 200, headers = {}) =>
  (config) => {
    const response = {
      config,
      status,
      headers,
      data: new TextEncoder().encode(JSON.stringify(body)).buffer,
    };
    if (status === 200) return response;
    throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, {}, response);
  };
const fail = (code) => (config) =>
  Promise.reject(new AxiosError("No reply", code, config));
const refuse = (code, status, headers?) =>
  reply({ error: { code, message: "The cause" } }, status, headers);
const text = reply({ text: "Hello", pages: 1 });

/** Answers the calls in this order, in place of the network. */
const serve = (...answers) => {
  axios.defaults.adapter = async (config) =>
    answers[calls.push(config) - 1](config);
};
const setNetwork = (isConnected) =>
  jest
    .mocked(NetInfo.refresh)
    .mockResolvedValue({ isConnected, isInternetReachable: false });

beforeEach(async () => {
  calls = [];
  setNetwork(true);
  await seedFiles({ "a.png": "a" });
  await saveServer({ address: "http://server.test:3000", token: "s3cret" });
});
afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

test("checks our server alone, then posts with the token and 60 s", async () => {
  serve(reply(HEALTH), text);
  expect(await remoteTools.ocr(FILE)).toEqual({ text: "Hello", pages: 1 });
  expect(calls.map((call) => axios.getUri(call))).toEqual([
    "http://server.test:3000/health",
    "http://server.test:3000/ocr",
  ]);
  expect(calls[1]).toMatchObject({
    timeout: 60_000,
    headers: { Authorization: "Bearer s3cret" },
  });
  expect(netInfoOptions.reachabilityShouldRun()).toBe(false);
});

test("keeps the token out of async-storage", async () => {
  expect(
    JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    ),
  ).not.toContain("s3cret");
});

test("offline, uploads nothing", async () => {
  setNetwork(false);
  serve(fail("ERR_NETWORK"));
  await expect(remoteTools.ocr(FILE)).rejects.toThrow("Needs connection");
  expect(calls).toHaveLength(1);
});

test("with no address, calls nothing", async () => {
  await saveServer({ address: "", token: "" });
  serve();
  await expect(remoteTools.removeBackground(FILE)).rejects.toMatchObject({
    code: "noAddress",
  });
  expect(calls).toEqual([]);
});

test.each([
  ["unreachable", [fail("ERR_NETWORK")]],
  ["unreachable", [fail("ETIMEDOUT")]],
  ["unreachable", [reply("<html>", 502)]],
  ["notOurServer", [reply("<html>")]],
  ["unauthorized", [refuse("unauthorized", 401)]],
  ["timeout", [reply(HEALTH), fail("ETIMEDOUT")]],
  ["damaged_file", [reply(HEALTH), refuse("damaged_file", 422)]],
  ["model_unavailable", [reply(HEALTH), refuse("model_unavailable", 503)]],
])("names the cause: %s (case %#)", async (code, answers) => {
  serve(...answers);
  await expect(remoteTools.ocr(FILE)).rejects.toMatchObject({ code });
  expect(calls).toHaveLength(answers.length);
});

test("on Android, a network error at the time limit is a timeout", async () => {
  jest.useFakeTimers({ advanceTimers: true });
  serve(reply(HEALTH), (config) => {
    jest.setSystemTime(Date.now() + config.timeout);
    return fail("ERR_NETWORK")(config);
  });
  await expect(remoteTools.ocr(FILE)).rejects.toMatchObject({
    code: "timeout",
  });
});

test("a refusal is in the server's words in English, and in Spanish in Spanish", async () => {
  const damaged = refuse("damaged_file", 422);
  serve(reply(HEALTH), damaged, damaged);
  await expect(remoteTools.ocr(FILE)).rejects.toThrow(/^The cause$/);
  await applyLanguage("es");
  const refusal = await remoteTools.ocr(FILE).catch(({ message }) => message);
  await applyLanguage("en");
  expect(refusal).toBe("El archivo está dañado o incompleto.");
});

describe("an app that is not in front", () => {
  const listeners = new Set();
  const become = (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };

  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  test("sends a call that the lock screen cut again, once it is back", async () => {
    const cut = (config) => {
      become("background");
      return fail("ERR_NETWORK")(config);
    };
    serve(reply(HEALTH), cut, text);
    const result = remoteTools.ocr(FILE);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(calls).toHaveLength(2);
    become("active");
    await jest.advanceTimersByTimeAsync(2000);
    expect(await result).toMatchObject({ text: "Hello" });
  });

  test("outwaits iOS's question about the local network", async () => {
    await saveServer({ address: "http://asks.test", token: "" });
    const refuseThenAsk = (config) => {
      setTimeout(become, 300, "inactive");
      return fail("ERR_NETWORK")(config);
    };
    serve(refuseThenAsk, reply(HEALTH));
    const result = remoteTools.check();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(calls).toHaveLength(1);
    become("active");
    await jest.advanceTimersByTimeAsync(2000);
    expect(await result).toEqual(HEALTH);
  });

  test("names iOS's setting if the server still does not answer", async () => {
    await saveServer({ address: "http://denied.test", token: "" });
    serve(fail("ERR_NETWORK"), fail("ERR_NETWORK"));
    const advice = remoteTools.check().catch(adviceFor);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await advice).toContain("Local Network");
  });
});

describe("a busy server", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    serve(reply(HEALTH), refuse("busy", 503, { "retry-after": "2" }), text);
  });

  test("is called again when it says, and no sooner", async () => {
    const result = remoteTools.ocr(FILE);
    await jest.advanceTimersByTimeAsync(1900);
    expect(calls).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(200);
    expect(await result).toMatchObject({ text: "Hello" });
  });

  test("is not called again after Cancel", async () => {
    const controller = new AbortController();
    const outcome = remoteTools
      .ocr(FILE, { signal: controller.signal })
      .catch(() => "stopped");
    await jest.advanceTimersByTimeAsync(100);
    controller.abort();
    expect(await outcome).toBe("stopped");
    await jest.advanceTimersByTimeAsync(5000);
    expect(calls).toHaveLength(2);
  });
});

test.each([
  [" server.test:3000/ ", "http://server.test:3000"],
  ["https://server.test/ocr-app/", "https://server.test/ocr-app"],
  ["http://[::1]:3000", "http://[::1]:3000"],
  ["https://trusted.test@other.test", undefined],
  ["file:///tmp", undefined],
  ["two words", undefined],
])("the address “%s”", (address, stored) => {
  expect(serverSchema.safeParse({ address, token: "" }).data?.address).toBe(
    stored,
  );
});
