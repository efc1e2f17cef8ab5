/** What a drive reports, before a platform puts it in its own words. */
export class DriveFault extends Error {
  constructor(readonly code: "ENOENT" | "ENOSPC" | "EINVAL" | "EIO") {
    super(code);
  }
}

let nextId = 1;

export class DriveNode {
  readonly id = nextId++;
  modifiedMs = Date.now();
  bytes = new Uint8Array();
  children: DriveNode[] = [];
  parent: DriveNode | null = null;

  constructor(
    public name: string,
    readonly isDir: boolean,
  ) {}

  get size() {
    return this.children.reduce((sum, at) => sum + at.size, this.bytes.length);
  }
}

/** A disk in memory, under the fakes of each platform's file API. */
export class FakeDrive {
  /** Runs before every call on any drive. Throw from it to inject a fault. */
  static beforeCall: ((drive: FakeDrive, isWrite: boolean) => void) | null;

  readonly root = new DriveNode("", true);
  capacity = Infinity;
  isUnplugged = false;
  isReadOnly = false;

  /** As exFAT, it ignores case and Unicode form, and forbids some characters. */
  constructor(readonly isExfat = false) {}

  private key(name: string) {
    return this.isExfat ? name.normalize("NFC").toLowerCase() : name;
  }

  private call(isWrite: boolean) {
    FakeDrive.beforeCall?.(this, isWrite);
    if (this.isUnplugged) throw new DriveFault("ENOENT");
    if (isWrite && this.isReadOnly) throw new DriveFault("EIO");
  }

  forbids(name: string) {
    return this.isExfat && /[:*?"<>|]/.test(name);
  }

  child(folder: DriveNode, name: string) {
    return folder.children.find((at) => this.key(at.name) === this.key(name));
  }

  /** Sees the drive as a test does: past every fault. */
  peek(names: string[]) {
    return names.reduce<DriveNode | undefined>(
      (node, name) => node && this.child(node, name),
      this.root,
    );
  }

  find(names: string[]) {
    FakeDrive.beforeCall?.(this, false);
    return this.isUnplugged ? undefined : this.peek(names);
  }

  get(names: string[]) {
    const node = this.find(names);
    if (!node) throw new DriveFault("ENOENT");
    return node;
  }

  /** Creates or moves a node, replacing what has that name, as rename(2) does. */
  put(node: DriveNode, folder: DriveNode, name: string) {
    this.call(true);
    if (this.forbids(name)) throw new DriveFault("EINVAL");
    this.detach(node);
    this.detach(this.child(folder, name));
    folder.children.push(Object.assign(node, { name, parent: folder }));
    return node;
  }

  /** A drive that fills keeps the part that fitted. */
  append(file: DriveNode, chunk: Uint8Array) {
    this.call(true);
    const room = Math.max(0, this.capacity - this.root.size);
    const kept = chunk.subarray(0, Math.min(room, chunk.length));
    file.bytes = new Uint8Array(Buffer.concat([file.bytes, kept]));
    file.modifiedMs = Date.now();
    if (kept.length < chunk.length) throw new DriveFault("ENOSPC");
  }

  /** A child at a time, so that it can stop halfway. */
  remove(node: DriveNode) {
    [...node.children].forEach((child) => this.remove(child));
    this.call(true);
    this.detach(node);
  }

  private detach(node?: DriveNode) {
    const siblings = node?.parent?.children;
    siblings?.splice(siblings.indexOf(node), 1);
    if (node) node.parent = null;
  }

  /** Takes `{ "X/a.txt": "text", "Empty/": "" }`. */
  seed(files: Record<string, string | Uint8Array>, top: string[] = []) {
    for (const [path, content] of Object.entries(files)) {
      const names = [...top, ...path.split("/")];
      const fileName = names.pop();
      const folder = names.reduce(
        (node, name) =>
          this.child(node, name) ??
          this.put(new DriveNode(name, true), node, name),
        this.root,
      );
      if (!fileName) continue;
      const file = this.put(new DriveNode(fileName, false), folder, fileName);
      file.bytes = new Uint8Array(Buffer.from(content));
      file.modifiedMs -= 60_000;
    }
  }

  /** Gives what `seed` takes. Only an empty folder is listed by itself. */
  dump(top: string[] = []) {
    const flatten = (node: DriveNode, prefix: string) =>
      node.children.flatMap((child) => {
        const path = prefix + child.name;
        if (!child.isDir) return [[path, Buffer.from(child.bytes).toString()]];
        return child.children.length > 0
          ? flatten(child, `${path}/`)
          : [[`${path}/`, ""]];
      });
    const folder = this.peek(top);
    return Object.fromEntries(folder ? flatten(folder, "") : []);
  }
}
