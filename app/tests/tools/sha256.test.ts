import { sha256Of } from "@/tools/checksum/sha256";
import { addDrive } from "../files/support/volumes";

test.each(["file:// folder", "content:// folder"])(
  "a phone hashes a file in a %s",
  async (kind) => {
    addDrive(kind, "a", { "100% [a].txt": "abc" });
    expect(await sha256Of("/a/100% [a].txt", {})).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  },
);
