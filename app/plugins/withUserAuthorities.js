const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// With this file, Android ignores `usesCleartextTraffic`, so it says that too.
const NETWORK_SECURITY = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** An Android app ignores the authorities that its user installed, such as that of `--phone`. */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { platformProjectRoot } = project.modRequest;
    const folder = join(platformProjectRoot, "app/src/main/res/xml");
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, "network_security.xml"), NETWORK_SECURITY);
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      project.modResults,
    );
    attributes["android:networkSecurityConfig"] = "@xml/network_security";
    return project;
  });
