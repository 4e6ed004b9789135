import plist from "@expo/plist"

import { LANGUAGES } from "@/domain/languages"
import { setUpNativeProject } from "@/test/prebuild"

const USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
]

const project = setUpNativeProject("ios")

function readPlist(fileName: string) {
  return plist.parse(project.readText(`Showsay/${fileName}`))
}

function readPrompts(language: string) {
  const strings = project.readText(
    `Showsay/Supporting/${language}.lproj/InfoPlist.strings`,
  )
  return Object.fromEntries(
    [...strings.matchAll(/^(\w+) = "([^"]+)";$/gm)].map(([, key, prompt]) => [
      key,
      prompt,
    ]),
  )
}

test("excludes the document directory from iCloud Backup at launch", () => {
  const [launchStatements] = project
    .readText("Showsay/AppDelegate.swift")
    .match(/didFinishLaunchingWithOptions.*?startReactNative/s)

  expect(launchStatements).toMatch(
    /documentDirectory = URL\.documentsDirectory.*isExcludedFromBackup = true.*documentDirectory\.setResourceValues/s,
  )
})

test("has only the usage descriptions in docs/privacy.md", () => {
  const keys = Object.keys(readPlist("Info.plist"))

  expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual(
    USAGE_KEYS,
  )
})

test("declares no background mode", () => {
  expect(readPlist("Info.plist").UIBackgroundModes).toBeUndefined()
})

test("has no entitlement", () => {
  expect(readPlist("Showsay.entitlements")).toEqual({})
})

test("hides the document directory from the Files app", () => {
  expect(readPlist("Info.plist").UIFileSharingEnabled).toBeFalsy()
})

test("follows the system appearance", () => {
  expect(readPlist("Info.plist").UIUserInterfaceStyle).toBe("Automatic")
})

test("targets the iPad as well as the iPhone", () => {
  expect(project.readText("Showsay.xcodeproj/project.pbxproj")).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  )
})

test("declares each app language to the system", () => {
  expect(readPlist("Info.plist").CFBundleLocalizations).toEqual(LANGUAGES)
})

test.each(USAGE_KEYS)("defaults %s to its English prompt", (key) => {
  expect(readPlist("Info.plist")[key]).toBe(readPrompts("en")[key])
})

test.each(USAGE_KEYS)("has a different %s in each language", (key) => {
  const prompts = LANGUAGES.flatMap(
    (language) => readPrompts(language)[key] ?? [],
  )

  expect(new Set(prompts).size).toBe(LANGUAGES.length)
})
