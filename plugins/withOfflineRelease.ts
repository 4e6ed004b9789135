import path from "node:path"

import type { ExpoConfig } from "expo/config"
import { withDangerousMod, XML } from "expo/config-plugins"

const DEBUG_ONLY_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
]

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": DEBUG_ONLY_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "tools:node": "remove" },
    })),
  },
}

/**
 * Removes DEBUG_ONLY_PERMISSIONS from Android release builds. `android.blockedPermissions` would
 * remove them from debug builds too, which then could not reach Metro.
 */
export default function withOfflineRelease(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          "app/src/release/AndroidManifest.xml",
        ),
        xml: RELEASE_MANIFEST,
      })
      return modConfig
    },
  ])
}
