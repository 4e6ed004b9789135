import type { ExpoConfig } from "expo/config"
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins"

/** expo-localization adds "locale" and "layoutDirection". */
const ADDED_CONFIG_CHANGES = [
  "colorMode",
  "density",
  "fontScale",
  "fontWeightAdjustment",
  "grammaticalGender",
  "mcc",
  "mnc",
  "navigation",
  "touchscreen",
]

/**
 * Stops Android from recreating the activity when, for example, the font size changes or a switch
 * interface connects. After a recreation the image picker rejects every launch until a restart.
 */
export default function withConfigChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults,
    )
    const configChanges = new Set([
      ...(attributes["android:configChanges"]?.split("|") ?? []),
      ...ADDED_CONFIG_CHANGES,
    ])
    attributes["android:configChanges"] = [...configChanges].join("|")
    return modConfig
  })
}
