import type { ExpoConfig } from "expo/config"
import { withAndroidManifest } from "expo/config-plugins"

const OPTIONAL_FEATURES = [
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.microphone",
]

/**
 * The CAMERA and RECORD_AUDIO permissions imply that OPTIONAL_FEATURES are required, so Google
 * Play would hide the app from a tablet that has no rear camera.
 */
export default function withOptionalHardware(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest["uses-feature"] = OPTIONAL_FEATURES.map(
      (name) => ({ $: { "android:name": name, "android:required": "false" } }),
    )
    return modConfig
  })
}
