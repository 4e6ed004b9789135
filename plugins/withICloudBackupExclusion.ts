import type { ExpoConfig } from "expo/config"
import { CodeGenerator, withAppDelegate } from "expo/config-plugins"

const SWIFT_SOURCE = `    var documentDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    do {
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on the document directory failed: %@", error.localizedDescription)
    }`

/**
 * Excludes the document directory, which holds the images, the recordings and MMKV's files, from
 * iCloud Backup. The flag is set at each launch because file operations can reset it.
 */
export default function withICloudBackupExclusion(
  config: ExpoConfig,
): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: "icloud-backup-exclusion",
      // The first statement of application(_:didFinishLaunchingWithOptions:).
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents
    return modConfig
  })
}
