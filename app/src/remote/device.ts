import NetInfo from "@react-native-community/netinfo";
import { File, Paths } from "expo-file-system";
import { addEventListener, getInitialURL } from "expo-linking";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { v4 as uuid } from "uuid";
import type { Device } from "@/remote/types";

const TOKEN_KEY = "serverToken";

// By default NetInfo looks for the internet by calling a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const device: Device = {
  defaultAddress: "",
  hasNetwork: async () => (await NetInfo.refresh()).isConnected !== false,
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  forgetLink: () => {},

  onLink: async (listener) => {
    addEventListener("url", ({ url }) => listener(url));
    const first = await getInitialURL();
    if (first) listener(first);
  },

  // React Native cannot make a Blob of bytes.
  stage: (bytes) => {
    const file = new File(Paths.cache, uuid());
    file.create();
    file.write(bytes);
    return { data: file.uri, release: () => file.delete() };
  },
};
