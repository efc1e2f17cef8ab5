import { confirm } from "@/common/dialogs/confirm";
import { pairFromLink } from "@/remote/pairing";
import { probe } from "@/remote/remoteTools";
import { loadServer, saveServer } from "@/remote/server";

jest.mock("@/common/dialogs/confirm", () => ({ confirm: jest.fn() }));
jest.mock("@/remote/remoteTools", () => ({
  probe: jest.fn(async () => ({ engine: "pp-ocrv6" })),
}));

const OLD = { address: "http://old.test", token: "old" };
const APP_LINK =
  "rightclick://pair?address=http%3A%2F%2Fnew.test%3A3000&token=abc";

beforeEach(async () => {
  jest.clearAllMocks();
  await saveServer(OLD);
});

test.each([APP_LINK, "http://new.test:3000/#pair?token=abc"])(
  "%s pairs once the user agrees",
  async (link) => {
    jest.mocked(confirm).mockResolvedValue(true);
    await pairFromLink(link);
    expect(jest.mocked(confirm).mock.calls[0][0].message).toContain(
      "http://new.test:3000",
    );
    expect(await loadServer()).toEqual({
      address: "http://new.test:3000",
      token: "abc",
    });
  },
);

test("the code that opens the trust page pairs with the same server over HTTPS", async () => {
  jest.mocked(confirm).mockResolvedValue(true);
  await pairFromLink("http://192.0.2.7:3000/trust#pair?token=abc");
  expect((await loadServer()).address).toBe("https://192.0.2.7:3000");
});

test("a link with a wrong token leaves the working one", async () => {
  jest.mocked(confirm).mockResolvedValue(true);
  jest.mocked(probe).mockRejectedValueOnce(new Error("Wrong token"));
  await expect(pairFromLink(APP_LINK)).rejects.toThrow("Wrong token");
  expect(await loadServer()).toEqual(OLD);
});

test("a link that the user declines changes and calls nothing", async () => {
  jest.mocked(confirm).mockResolvedValue(false);
  await pairFromLink(APP_LINK);
  expect(await loadServer()).toEqual(OLD);
  expect(probe).not.toHaveBeenCalled();
});

test.each([
  "rightclick://pair?token=abc",
  "rightclick://pair?address=ftp://new.test&token=abc",
])("%s is refused", async (link) => {
  await expect(pairFromLink(link)).rejects.toThrow("incomplete");
  expect(await loadServer()).toEqual(OLD);
});
