import { renderHook, waitFor } from "@testing-library/react-native";
import { usePhotoCleanup } from "@/features/Scan/hooks/usePhotoCleanup";
import { platformFiles } from "@/files/volumes/platformFiles";
import { dismissJob, startJob, useJobs } from "@/jobs/jobs";

const discard = jest.spyOn(platformFiles, "discardPicked").mockResolvedValue();

const closeScan = (jobId?) =>
  renderHook(() => usePhotoCleanup(["one", "two"], jobId)).unmount();

beforeEach(() => discard.mockClear());

test("an abandoned scan leaves no photos behind", () => {
  closeScan();
  expect(discard.mock.calls).toEqual([["one"], ["two"]]);
});

test("the photos stay for as long as their job can be retried", async () => {
  const run = () => Promise.reject(new Error("No server"));
  const id = startJob({ kind: "scan", title: "", inputs: [], run });
  closeScan(id);
  await waitFor(() => expect(useJobs.getState().jobs[0].status).toBe("failed"));
  expect(discard).not.toHaveBeenCalled();
  dismissJob(id);
  expect(discard).toHaveBeenCalledTimes(2);
});
