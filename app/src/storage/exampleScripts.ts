import { scripts } from "@/i18n/strings/scripts";

export const examplesIn = (words: typeof scripts.en.examples) => [
  {
    id: "example-count",
    name: words.countName,
    language: "shell" as const,
    confirmBeforeRun: false,
    body: `# ${words.countAbout}
[ $# -gt 0 ] || set -- *

for file in "$@"; do
  if [ -f "$file" ]; then
    wc -lw -- "$file"
  else
    echo "${words.notAFile} $file"
  fi
done
`,
  },
  {
    id: "example-sort",
    name: words.sortName,
    language: "automation" as const,
    confirmBeforeRun: true,
    body: `// ${words.sortAbout}
const paths = selection.length > 0 ? selection : await files.list();

for (const path of paths) {
  const { name, isDir } = await files.stat(path);
  const extension = /^[^.].*\\.(\\w+)$/.exec(name)?.[1];
  if (isDir || !extension) continue;

  const folder = extension.toUpperCase();
  const target = folder + "/" + name;
  if (await files.stat(target)) {
    console.log("${words.skipped}", path);
    continue;
  }
  await files.makeFolder(folder);
  await files.move(path, target);
  console.log(path, "->", target);
}
`,
  },
];

/** As they are stored and synced, whatever the device's language. */
export const exampleScripts = examplesIn(scripts.en.examples);
