import { act, render, waitFor } from "@testing-library/react-native";
import { StayAwake } from "@/jobs/components/StayAwake";
import { startJob } from "@/jobs/jobs";

const mockScreen = { isKeptOn: false };
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => void (mockScreen.isKeptOn = true),
  deactivateKeepAwake: async () => void (mockScreen.isKeptOn = false),
}));

test("the screen stays on for as long as a job runs", async () => {
  render(<StayAwake />);
  expect(mockScreen.isKeptOn).toBe(false);
  let finish;
  const run = () => new Promise((resolve) => (finish = resolve));
  await act(async () => startJob({ kind: "ocr", title: "", inputs: [], run }));
  expect(mockScreen.isKeptOn).toBe(true);
  await act(async () => finish());
  await waitFor(() => expect(mockScreen.isKeptOn).toBe(false));
});
