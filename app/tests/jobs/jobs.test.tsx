import { act, screen, userEvent } from "@testing-library/react-native";
import { JobCard } from "@/jobs/components/JobCard";
import { JobTray } from "@/jobs/components/JobTray";
import { cancelJob, retryJob, startJob, useJob, useJobs } from "@/jobs/jobs";
import { renderScreen } from "../support/render";

const jobOf = (id: string) =>
  useJobs.getState().jobs.find((job) => job.id === id);

/** A job that runs until the test ends it, or it is cancelled. */
const startHeld = (kind = "test", onDone = jest.fn()) => {
  const attempts = [];
  const id = startJob({
    kind,
    title: `Job: ${kind}`,
    inputs: ["/workspace/a"],
    onDone,
    run: (task) =>
      new Promise((resolve, reject) => {
        task.signal.addEventListener("abort", () =>
          reject(new Error("aborted")),
        );
        attempts.push({ ...task, resolve, reject });
      }),
  });
  const settle = (how: "resolve" | "reject", value?: unknown) =>
    act(async () => attempts.at(-1)[how](value));
  return { id, attempts, settle, onDone };
};

beforeEach(() => useJobs.setState({ jobs: [] }));

test("reports progress, then the result", async () => {
  const { id, attempts, settle, onDone } = startHeld();
  attempts[0].onProgress(0.4);
  expect(jobOf(id)).toMatchObject({ status: "running", progress: 0.4 });
  await settle("resolve", "text");
  expect(jobOf(id)).toMatchObject({ status: "done", progress: 1, error: null });
  expect(onDone).toHaveBeenCalledWith("text");
});

test("queues a third job of a kind, but not one of another kind", async () => {
  const [first, , third] = [startHeld(), startHeld(), startHeld()];
  expect(jobOf(third.id).status).toBe("queued");
  expect(jobOf(startHeld("other").id).status).toBe("running");
  await first.settle("reject", new Error("no"));
  expect(jobOf(third.id).status).toBe("running");
});

test("a job cancelled while queued never runs", async () => {
  const [first, , third] = [startHeld(), startHeld(), startHeld()];
  cancelJob(third.id);
  await first.settle("resolve");
  expect(jobOf(third.id).status).toBe("cancelled");
  expect(third.attempts).toEqual([]);
});

test("only a failed job is run again", async () => {
  const { id, attempts, settle } = startHeld();
  retryJob(id);
  await settle("resolve");
  retryJob(id);
  expect(attempts).toHaveLength(1);
});

test("the tray shows a failure with Retry, and a running job with Cancel", async () => {
  const { id, attempts, settle } = startHeld();
  renderScreen(JobTray);
  await settle("reject", new Error("The drive is full"));
  await screen.findByText("The drive is full", {}, { timeout: 10_000 });

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(attempts).toHaveLength(2);
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
  expect(jobOf(id).status).toBe("cancelled");
  expect(screen.queryByText("Job: test")).toBeNull();
});

test("a job that a screen shows stays out of the tray", async () => {
  const { id } = startHeld("shown");
  startHeld("other");
  const Tool = () => (
    <>
      <JobCard job={useJob(id)} />
      <JobTray />
    </>
  );
  renderScreen(Tool);
  await screen.findByText("Job: other", {}, { timeout: 10_000 });
  expect(screen.getAllByText("Job: shown")).toHaveLength(1);
});
