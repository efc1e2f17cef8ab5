import AsyncStorage from "@react-native-async-storage/async-storage";
import { resumeInterrupted } from "@/files/moves/transaction";
import { loadStoredValues } from "@/storage/storedValue";
import { DriveFault, FakeDrive } from "../../support/drives/FakeDrive";
import { phone } from "../../support/drives/fakePhone";
import { mountDrive, type VolumeKind } from "./volumes";

export const FAULTS = ["kill", "unplug", "fill", "glitch", "cancel"] as const;

export type Fault = (typeof FAULTS)[number];

// Jest maps the stack of every error, and these tests throw thousands.
Error.stackTraceLimit = 0;

/** The mock's `setItem` goes through `multiSet`. */
const STORAGE_WRITES = ["multiSet", "multiRemove"] as const;

/**
 * Runs work with a fault at its nth write, to a drive or to the journal. After a
 * kill every call fails, so that no clean-up runs, as if the process had ended.
 */
export const runWithFault = async (
  fault: Fault,
  nthWrite: number,
  work: (task: { signal: AbortSignal }) => Promise<unknown>,
) => {
  const controller = new AbortController();
  let writes = 0;
  let isDead = false;

  const beforeCall = (drive: FakeDrive | null, isWrite: boolean) => {
    if (isWrite && writes++ === nthWrite) {
      if (fault === "kill") isDead = true;
      if (fault === "cancel") controller.abort();
      if (fault === "unplug" && drive) drive.isUnplugged = true;
      if (fault === "fill" && drive) drive.capacity = drive.root.size + 1;
      if (fault === "glitch") throw new DriveFault("EIO");
    }
    if (isDead) throw new Error("killed");
  };

  const storage = { ...AsyncStorage };
  FakeDrive.beforeCall = beforeCall;
  for (const method of STORAGE_WRITES) {
    AsyncStorage[method] = async (...args) => {
      beforeCall(null, true);
      return storage[method](...args);
    };
  }
  const [outcome] = await Promise.allSettled([
    work({ signal: controller.signal }),
  ]);
  FakeDrive.beforeCall = null;
  Object.assign(AsyncStorage, storage);
  return { wasHit: writes > nthWrite, error: outcome.reason };
};

/** Plugs the drives back in, makes room on them and starts the app again. */
export const restart = async (kinds: Record<string, VolumeKind>) => {
  for (const [name, kind] of Object.entries(kinds)) {
    Object.assign(phone.drives.get(name), {
      isUnplugged: false,
      capacity: Infinity,
    });
    mountDrive(kind, name);
  }
  await loadStoredValues();
  await resumeInterrupted();
};
