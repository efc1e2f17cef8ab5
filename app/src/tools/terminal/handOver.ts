/** Where a folder is, as far as this platform tells. */
export interface FolderPlace {
  /** Browsers never tell it. */
  systemPath: string | null;
  /** From the granted folder down. Null in the app's own workspace. */
  grantedPath: string | null;
}

/** What to do so that a terminal app ends up in a folder. */
export type HandOver =
  | { by: "link"; url: string }
  | { by: "intent"; command: string }
  | { by: "clipboard"; command: string; then: "paste" | "pick" | "pasteBeside" }
  | { by: "nothing"; because: "unreachable" | "untypable" };

const UNREACHABLE = { by: "nothing", because: "unreachable" } as const;

/** A terminal acts on these as they are typed, inside quotes too. */
const CONTROL_CHARACTER = /\p{Cc}/u;

/** a-Shell is no POSIX shell, so no quoting is trusted with anything else. */
const PLAIN_PATH = /^[\p{L}\p{M}\p{N} _.,+@()~/-]+$/u;

const cdTo = (path: string) => `cd '${path.replaceAll("'", "'\\''")}'`;

/** PowerShell takes curly quotes for straight ones. */
const setLocationTo = (path: string) =>
  `Set-Location -LiteralPath '${path.replace(/['‘’‚‛]/g, "$&$&")}'`;

const aShellLink = (command: string): HandOver => ({
  by: "link",
  url: `ashell:${encodeURIComponent(command)}`,
});

const throughPicker = (command: string) => (): HandOver => ({
  by: "clipboard",
  command,
  then: "pick",
});

/** Android's apps see nothing of each other's but the shared storage. */
const inSharedStorage =
  (handOver: (command: string) => HandOver) =>
  ({ systemPath }: FolderPlace) =>
    systemPath?.startsWith("/storage/")
      ? handOver(cdTo(systemPath))
      : UNREACHABLE;

const besideGrantedFolder =
  (commandFor: (path: string) => string) =>
  ({ grantedPath }: FolderPlace): HandOver =>
    grantedPath === null
      ? UNREACHABLE
      : {
          by: "clipboard",
          command: commandFor(`./${grantedPath}`),
          then: "pasteBeside",
        };

export const terminals = {
  aShell: {
    platform: "ios",
    reach: ({ systemPath }: FolderPlace) =>
      aShellLink(
        systemPath && PLAIN_PATH.test(systemPath)
          ? cdTo(systemPath)
          : "pickFolder",
      ),
  },
  ish: {
    platform: "ios",
    reach: throughPicker("mount -t ios . /mnt && cd /mnt"),
  },
  blink: { platform: "ios", reach: throughPicker("link-files") },
  androidTerminal: {
    platform: "android",
    reach: inSharedStorage((command) => ({ by: "intent", command })),
  },
  termux: {
    platform: "android",
    reach: inSharedStorage((command) => ({
      by: "clipboard",
      command,
      then: "paste",
    })),
  },
  posix: { platform: "web", reach: besideGrantedFolder(cdTo) },
  powerShell: { platform: "web", reach: besideGrantedFolder(setLocationTo) },
};

export type TerminalId = keyof typeof terminals;

export const planHandOver = (id: TerminalId, place: FolderPlace): HandOver => {
  const plan = terminals[id].reach(place);
  return "command" in plan && CONTROL_CHARACTER.test(plan.command)
    ? { by: "nothing", because: "untypable" }
    : plan;
};
