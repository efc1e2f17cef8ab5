import { act, screen, userEvent } from "@testing-library/react-native";
import { confirm } from "@/common/dialogs/confirm";
import { prompt } from "@/common/dialogs/prompt";
import { showUndoToast } from "@/common/toast/toast";
import { renderScreen } from "../support/render";

const press = async (name) =>
  userEvent.press(await screen.findByRole("button", { name }));

beforeEach(() => {
  renderScreen(() => null);
});

test("questions asked together are answered in turn", async () => {
  let answers;
  act(() => {
    answers = Promise.all([
      confirm({ title: "First?" }),
      confirm({ title: "Second?" }),
    ]);
  });
  expect(screen.queryByText("Second?")).toBeNull();
  await press("OK");
  await press("Cancel");
  expect(await answers).toEqual([true, false]);
});

test("a prompt that is refused stays open with its text", async () => {
  const submit = (text) => {
    if (text === "taken") throw new Error("That name is taken");
  };
  let answer;
  act(() => {
    answer = prompt({
      title: "Rename",
      label: "Name",
      initialValue: "taken",
      submit,
    });
  });
  await press("OK");
  expect(await screen.findByText("That name is taken")).toBeOnTheScreen();
  await userEvent.type(screen.getByLabelText("Name"), "2");
  await press("OK");
  expect(await answer).toBe("taken2");
});

test("a toast offers Undo once", async () => {
  const undo = jest.fn();
  act(() => showUndoToast("Moved", undo));
  await press("Undo");
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Undo")).toBeNull();
});
