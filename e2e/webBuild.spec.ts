import { expect, test } from "./support/test";

test("the app's code comes packed ahead, or plain to a client that cannot unpack", async ({
  request,
}) => {
  const html = await (await request.get("/")).text();
  const script = String(/\/assets\/[^"]+\.js/.exec(html));
  const [packed, plain] = await Promise.all(
    ["gzip", "identity"].map((encoding) =>
      request.get(script, { headers: { "Accept-Encoding": encoding } }),
    ),
  );
  expect(packed.headers()).toMatchObject({
    "content-encoding": "gzip",
    // What is packed on the way has no length.
    "content-length": expect.any(String),
    "content-type": plain.headers()["content-type"],
    vary: expect.stringContaining("Accept-Encoding"),
  });
  expect(plain.headers()).not.toHaveProperty("content-encoding");
  expect((await packed.body()).equals(await plain.body())).toBe(true);
});
