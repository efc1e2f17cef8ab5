export const failsWith = (call: Promise<unknown>, code: string) =>
  expect(call).rejects.toMatchObject({ name: "FileError", code });
