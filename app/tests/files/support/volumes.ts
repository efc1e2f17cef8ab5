import { mount } from "@/files/disk";
import { createDocumentTree } from "@/files/volumes/documentTree";
import { createHandleVolume } from "@/files/volumes/handleVolume";
import { createLocalTree } from "@/files/volumes/localTree";
import { createUriVolume } from "@/files/volumes/uriVolume";
import { FakeDrive } from "../../support/drives/FakeDrive";
import { createFolderHandle } from "../../support/drives/fakeHandles";
import { phone } from "../../support/drives/fakePhone";

const documents = (providerMoves: boolean) => (name: string) => {
  phone.providerMoves = providerMoves;
  return createUriVolume(createDocumentTree(`content://${name}/tree/root/`));
};

const openers = {
  "web folder": (name: string) =>
    createHandleVolume(createFolderHandle(phone.drives.get(name))),
  "file:// folder": (name: string) =>
    createUriVolume(createLocalTree(`file:///${name}/`)),
  "content:// folder": documents(true),
  "content:// folder without moves": documents(false),
};

export type VolumeKind = keyof typeof openers;

export const VOLUME_KINDS = Object.keys(openers) as VolumeKind[];

/** Opens the named drive afresh, as a start of the app does. */
export const mountDrive = (kind: VolumeKind, name: string) => {
  const volume = openers[kind](name);
  mount(`/${name}`, volume);
  return volume;
};

/** A new drive, mounted at `/<name>`. */
export const addDrive = (
  kind: VolumeKind,
  name: string,
  files: Record<string, string | Uint8Array> = {},
  { isExfat = true } = {},
) => {
  const drive = new FakeDrive(isExfat);
  drive.seed(files);
  phone.drives.set(name, drive);
  return Object.assign(drive, { volume: mountDrive(kind, name) });
};
