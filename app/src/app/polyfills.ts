import { getRandomValues } from "expo-crypto";

// uuid needs a global `crypto`, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;
