import { fontFiles } from "@/assets/fonts";

// In a browser, the fonts then download while the rest of the code starts.
// From the page's head, they would hold up the code's own download.
for (const file of Object.values(fontFiles)) {
  globalThis.document?.head.append(
    Object.assign(document.createElement("link"), {
      rel: "preload",
      as: "font",
      crossOrigin: "",
      href: file,
    }),
  );
}
