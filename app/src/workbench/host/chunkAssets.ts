/// <reference types="expo/types/metro-require" />
import { Asset } from "expo-asset";

/** Metro bundles whatever the workbench's build has left in `dist`. */
const builtFiles = () => require.context("../dist", false, /\.txt$/);

export const chunkNames = () =>
  builtFiles()
    .keys()
    .map((path) => path.slice("./".length));

export const chunkAsset = (name: string) =>
  Asset.fromModule(builtFiles()<number>(`./${name}`));
