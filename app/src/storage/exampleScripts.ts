export const exampleScripts = [
  {
    id: "example-count",
    name: "Count Lines and Words",
    language: "shell" as const,
    confirmBeforeRun: false,
    body: `# The selected files, or else all the files here.
[ $# -gt 0 ] || set -- *

for file in "$@"; do
  if [ -f "$file" ]; then
    wc -lw -- "$file"
  else
    echo "Skipped, as it is not a file: $file"
  fi
done
`,
  },
  {
    id: "example-sort",
    name: "Sort by Extension",
    language: "automation" as const,
    confirmBeforeRun: true,
    body: `// Moves each file into a folder named for its extension.
const paths = selection.length > 0 ? selection : await files.list();

for (const path of paths) {
  const { name, isDir } = await files.stat(path);
  const extension = /^[^.].*\\.(\\w+)$/.exec(name)?.[1];
  if (isDir || !extension) continue;

  const folder = extension.toUpperCase();
  const target = folder + "/" + name;
  if (await files.stat(target)) {
    console.log("Skipped", path);
    continue;
  }
  await files.makeFolder(folder);
  await files.move(path, target);
  console.log(path, "->", target);
}
`,
  },
];
