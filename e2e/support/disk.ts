import type { Page } from "@playwright/test";

/** Contents by path. A path that ends in "/" is an empty folder. */
export type Files = Record<string, string | Uint8Array>;

/** Reads and writes a folder of the page's own file system, behind the app's back. */
export const diskOf = (page: Page, root: string) => {
  const folderAt = (path: string, create = false) =>
    page.evaluateHandle(
      async ({ names, create }) => {
        let folder = await navigator.storage.getDirectory();
        for (const name of names)
          folder = await folder.getDirectoryHandle(name, { create });
        return folder;
      },
      { names: `${root}/${path}`.split("/").filter(Boolean), create },
    );

  const split = (path: string) => {
    const at = path.lastIndexOf("/") + 1;
    return [path.slice(0, at), path.slice(at)];
  };

  const readBytes = async (path: string) => {
    const [parent, name] = split(path);
    const folder = await folderAt(parent);
    const dataUrl = await folder.evaluate(async (handle, name) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await handle.getFileHandle(name)).getFile());
      await new Promise((resolve) => (reader.onloadend = resolve));
      return String(reader.result);
    }, name);
    return Buffer.from(dataUrl.split(",")[1] ?? "", "base64");
  };

  return {
    folderAt,
    readBytes,
    readText: async (path: string) => (await readBytes(path)).toString(),

    /** Sorted names, without the app's own folders. */
    list: async (path = "") => {
      const folder = await folderAt(path);
      const names = await folder.evaluate(async (handle) => {
        const found: string[] = [];
        for await (const name of handle.keys()) found.push(name);
        return found;
      });
      return names.filter((name) => !name.startsWith(".right-click-")).sort();
    },

    write: async (files: Files) => {
      for (const [path, content] of Object.entries(files)) {
        const [parent, name] = split(path);
        const folder = await folderAt(parent, true);
        if (!name) continue;
        await folder.evaluate(
          async (handle, { name, base64 }) => {
            const file = await handle.getFileHandle(name, { create: true });
            const stream = await file.createWritable();
            await stream.write(
              Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
            );
            await stream.close();
          },
          { name, base64: Buffer.from(content).toString("base64") },
        );
      }
    },
  };
};
