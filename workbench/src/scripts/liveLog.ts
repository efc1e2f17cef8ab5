import { type Bash, InMemoryFs } from "just-bash/browser";

import { decodeText } from "../decodeText";

type Plugin = Parameters<Bash["registerTransformPlugin"]>[0];
type Script = ReturnType<Bash["transform"]>["ast"];
type Statement = Script["statements"][number];
type Command = Statement["pipelines"][number]["commands"][number];
type Redirection = Command["redirections"][number];

export const LOG = "/dev/log";

/** With it a script moves its own output, which a redirection of ours would undo. */
const EXEC = /(?<![\w-])exec\b/;

/** The shell's own tree, in which whatever is added to the log is printed. */
export class LoggingFs extends InMemoryFs {
  constructor(private readonly print: (text: string) => void) {
    super({ [LOG]: "" });
  }

  override async appendFile(...call: Parameters<InMemoryFs["appendFile"]>) {
    const [path, content, encoding] = call;
    if (path !== LOG) return super.appendFile(...call);
    if (content.length === 0) return;
    await this.writeFile(LOG, content, encoding);
    const bytes = await this.readFileBuffer(LOG);
    this.print(decodeText(bytes) ?? (await this.readFile(LOG)));
  }
}

const toLog = (fd: number): Redirection => ({
  type: "Redirection",
  fd,
  operator: ">>",
  target: { type: "Word", parts: [{ type: "Literal", value: LOG }] },
});

const statementsIn = (command: Command): Statement[] => {
  switch (command.type) {
    case "If":
      return [
        ...command.clauses.flatMap(({ condition, body }) => [
          ...condition,
          ...body,
        ]),
        ...(command.elseBody ?? []),
      ];
    case "Case":
      return command.items.flatMap(({ body }) => body);
    case "FunctionDef":
      return [];
    default:
      return "body" in command ? command.body : [];
  }
};

/** A command's own redirections come after ours, so they win. */
const sendToLog = ({ pipelines }: Statement) => {
  for (const { commands } of pipelines) {
    const last = commands[commands.length - 1];
    const inside = statementsIn(last);
    const keepsOutput = last.redirections.every(({ operator }) =>
      operator.startsWith("<"),
    );
    if (inside.length > 0 && keepsOutput) inside.forEach(sendToLog);
    else if (last.type === "SimpleCommand" ? last.name : inside.length > 0) {
      last.redirections.unshift(toLog(1), toLog(2));
    }
  }
};

/**
 * The shell hands its output over only at the end, so each of the script's
 * commands that would print is redirected to the log.
 */
export const liveLog = (source: string): Plugin => {
  let parsed = 0;
  return {
    name: "liveLog",
    transform: ({ ast }) => {
      // First comes the `bash` that starts the script; later ones, such as xargs's, may feed a pipe.
      if (++parsed === 2 && !EXEC.test(source))
        ast.statements.forEach(sendToLog);
      return { ast };
    },
  };
};
