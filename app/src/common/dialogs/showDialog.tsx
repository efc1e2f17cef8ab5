import { Fragment, type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { returnFocus } from "@/common/dialogs/returnFocus";

interface OpenDialog {
  id: number;
  element: ReactNode;
}

const useDialogs = create<OpenDialog[]>(() => []);
let nextId = 0;

export const useHasDialog = () => useDialogs((open) => open.length > 0);

/** Shows a dialog from anywhere, and resolves with what it passes to `close`. */
export const showDialog = <Answer = void,>(
  render: (close: (answer: Answer) => void) => ReactNode,
) =>
  new Promise<Answer>((resolve) => {
    const id = nextId++;
    const element = render((answer) => {
      useDialogs.setState(
        (open) => open.filter((dialog) => dialog.id !== id),
        true,
      );
      resolve(answer);
    });
    useDialogs.setState((open) => [...open, { id, element }], true);
  });

/** One dialog at a time, the oldest first: iOS cannot present two at once. */
export const DialogHost = () => {
  const dialog = useDialogs((open) => open.at(0));
  useEffect(() => dialog && returnFocus, [dialog]);
  return dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>;
};
