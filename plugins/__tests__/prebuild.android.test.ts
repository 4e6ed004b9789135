import { existsSync, readFileSync } from "node:fs"
import path from "node:path"

import { XML } from "expo/config-plugins"

import { LANGUAGES } from "@/domain/languages"
import {
  listAndroidLibraryDirectories,
  setUpNativeProject,
} from "@/test/prebuild"
import { DARK_THEME, LIGHT_THEME } from "@/utils/theme"

const project = setUpNativeProject("android")
const libraryDirectories = listAndroidLibraryDirectories()

async function readManifest(
  manifestPath = project.resolvePath("app/src/main/AndroidManifest.xml"),
) {
  const { manifest } = await XML.parseXMLAsync(
    readFileSync(manifestPath, "utf8"),
  )
  return manifest
}

/** Applies the rule of Gradle's manifest merger: every declared permission, less the removed ones. */
async function listMergedPermissions(buildType: "debug" | "release") {
  const manifestPaths = [project.resolvePath("app"), ...libraryDirectories]
    .flatMap((directory) =>
      ["main", buildType].map((sourceSet) =>
        path.join(directory, "src", sourceSet, "AndroidManifest.xml"),
      ),
    )
    .filter(existsSync)
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => readManifest(manifestPath)),
  )
  const entries = manifests
    .flatMap((manifest) => manifest["uses-permission"] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes["android:name"].replace("android.permission.", ""),
      isRemoval: attributes["tools:node"] === "remove",
    }))
  const removedNames = entries
    .filter(({ isRemoval }) => isRemoval)
    .map(({ name }) => name)

  return [...new Set(entries.map(({ name }) => name))]
    .filter((name) => !removedNames.includes(name))
    .sort()
}

test("gives a release build no INTERNET permission", async () => {
  expect(await listMergedPermissions("release")).not.toContain("INTERNET")
})

test("keeps the INTERNET permission that a debug build needs for Metro", async () => {
  expect(await listMergedPermissions("debug")).toContain("INTERNET")
})

test("gives a release build only the permissions in docs/privacy.md", async () => {
  expect(await listMergedPermissions("release")).toEqual([
    "CAMERA",
    "MODIFY_AUDIO_SETTINGS",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ])
})

test("turns cloud backup off", async () => {
  const { application } = await readManifest()

  expect(application[0].$["android:allowBackup"]).toBe("false")
})

test("declares no background service", async () => {
  const { application } = await readManifest()

  expect(application[0].service).toBeUndefined()
})

test.each([
  "orientation",
  "uiMode",
  "fontScale",
  "fontWeightAdjustment",
  "density",
  "locale",
  "keyboard",
  "navigation",
])("keeps the activity when %s changes", async (configChange) => {
  const { application } = await readManifest()

  expect(
    application[0].activity[0].$["android:configChanges"].split("|"),
  ).toContain(configChange)
})

test("turns predictive back off", async () => {
  const { application } = await readManifest()

  expect(application[0].$["android:enableOnBackInvokedCallback"]).toBe("false")
})

test.each(["camera", "camera.autofocus", "microphone"])(
  "installs on a device without android.hardware.%s",
  async (feature) => {
    const manifest = await readManifest()

    expect(manifest["uses-feature"]).toContainEqual({
      $: {
        "android:name": `android.hardware.${feature}`,
        "android:required": "false",
      },
    })
  },
)

test("declares each app language to the system", () => {
  const localeConfig = project.readText(
    "app/src/main/res/xml/locales_config.xml",
  )

  expect(localeConfig.match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES)
})

test.each([
  ["values", LIGHT_THEME],
  ["values-night", DARK_THEME],
])(
  "gives the splash screen in %s its theme's background",
  (directory, theme) => {
    expect(
      project.readText(`app/src/main/res/${directory}/colors.xml`),
    ).toContain(
      `<color name="splashscreen_background">${theme.colors.background}</color>`,
    )
  },
)
