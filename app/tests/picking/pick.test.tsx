import { act, screen, userEvent } from "@testing-library/react-native";
import { pickFiles } from "@/picking/pick";
import { seedFiles } from "../support/files";
import { renderScreen } from "../support/render";

const press = async (text: string) =>
  userEvent.press(await screen.findByText(text, {}, { timeout: 10_000 }));

test("files are picked from several folders, in the order of ticking", async () => {
  await seedFiles({ "b.md": "b", "c.txt": "c", ".d.md": "d", "X/a.md": "a" });
  renderScreen(() => null);
  let picking;
  await act(async () => {
    picking = pickFiles({
      multiple: true,
      accepts: ({ name }) => name.endsWith(".md"),
    });
  });

  await press("Workspace");
  await press("b.md");
  expect(screen.queryByText("c.txt")).toBeNull();
  expect(screen.queryByText(".d.md")).toBeNull();
  await press("X");
  await press("a.md");
  await press("Choose (2)");
  expect(await picking).toMatchObject([
    { path: "/workspace/b.md" },
    { path: "/workspace/X/a.md" },
  ]);
});
