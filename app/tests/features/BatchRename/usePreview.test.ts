import { act, renderHook } from "@testing-library/react-native";
import { usePreview } from "@/features/BatchRename/hooks/usePreview";

jest.useFakeTimers();

test("a long batch shows new names at once, and is checked when typing pauses", () => {
  const entries = Array.from({ length: 1000 }, (_, at) => ({
    path: `/workspace/${at}`,
    name: `${at}`,
  }));
  const batch = { entries, siblingPaths: [] };
  const { result, rerender } = renderHook(
    (renamer) => usePreview(batch, renamer),
    { initialProps: () => ({}) },
  );
  const renamer = jest.fn(() => ({ stem: "same" }));

  rerender(renamer);
  expect(result.current.rowAt(3).name).toBe("same");
  expect(renamer).toHaveBeenCalledTimes(1);
  expect(result.current.isChecked).toBe(false);

  act(() => jest.runOnlyPendingTimers());
  expect(result.current.isChecked).toBe(true);
  expect(result.current.rowAt(999).problem).toBe("Another item has this name");
});
