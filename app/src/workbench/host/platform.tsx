import type { ReadChunk } from "@right-click/workbench/bridge/protocol";
import { File } from "expo-file-system";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import * as nativeBase64 from "react-native-quick-base64";
import { WebView } from "react-native-webview";
import { chunkAsset } from "@/workbench/host/chunkAssets";
import { createPageLink } from "@/workbench/host/pageLink";

/** Workers and Web Crypto need a secure origin. Nothing is fetched from it. */
const PAGE_ORIGIN = "https://workbench.invalid/";

const link = createPageLink(nativeBase64);

export const { startWorker } = link;

export const readChunk: ReadChunk = async (name) => {
  const { localUri, uri } = await chunkAsset(name).downloadAsync();
  return new File(localUri ?? uri).text();
};

/** Hermes has no workers, canvas or WebAssembly, so a hidden page has them. */
export const WorkbenchHost = () => {
  const webView = useRef<WebView>(null);
  const [script, setScript] = useState<string>();
  const [restarts, setRestarts] = useState(0);

  useEffect(() => {
    void readChunk("page.txt").then(setScript);
  }, []);

  const restart = () => {
    link.losePage();
    setRestarts((count) => count + 1);
  };

  if (!script) return null;
  return (
    <View style={styles.hidden} aria-hidden>
      <WebView
        key={restarts}
        ref={webView}
        source={{
          html: `<!doctype html><script type="module">${script}</script>`,
          baseUrl: PAGE_ORIGIN,
        }}
        onMessage={({ nativeEvent }) =>
          link.receive(nativeEvent.data, (text) =>
            webView.current?.postMessage(text),
          )
        }
        onContentProcessDidTerminate={restart}
        onRenderProcessGone={restart}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // iOS suspends a page that has no size or is out of the view tree.
  hidden: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: "none",
  },
});
