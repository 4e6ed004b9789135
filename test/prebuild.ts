import { execFileSync } from "node:child_process"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"

const REPOSITORY_ROOT = path.resolve(__dirname, "..")
const PREBUILD_INPUTS = [
  "app.json",
  "package.json",
  "assets",
  "locales",
  "plugins",
]

function runExpoBinary(name: string, args: string[], cwd: string): string {
  const binaryPath = path.join(REPOSITORY_ROOT, "node_modules/expo/bin", name)
  return execFileSync(process.execPath, [binaryPath, ...args], {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  })
}

/** Generates the native project of `platform` in a temporary directory, for the tests of one file. */
export function setUpNativeProject(platform: "android" | "ios") {
  let projectRoot: string

  beforeAll(() => {
    projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), "showsay-prebuild-"))
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(
        path.join(REPOSITORY_ROOT, input),
        path.join(projectRoot, input),
        { recursive: true },
      )
    }
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, "node_modules"),
      path.join(projectRoot, "node_modules"),
      "junction",
    )
    runExpoBinary(
      "cli",
      ["prebuild", "--no-install", "--platform", platform],
      projectRoot,
    )
  })
  afterAll(() => fs.rmSync(projectRoot, { recursive: true }))

  const resolvePath = (relativePath: string) =>
    path.join(projectRoot, platform, relativePath)
  return {
    resolvePath,
    readText: (relativePath: string) =>
      fs.readFileSync(resolvePath(relativePath), "utf8"),
  }
}

/** Returns the Gradle project directory of React Native and of each autolinked library. */
export function listAndroidLibraryDirectories(): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runExpoBinary(
        "autolinking",
        [command, "--platform", "android", "--json"],
        REPOSITORY_ROOT,
      ),
    )
  const expoProjects = runAutolinking("resolve").modules.flatMap(
    ({ projects }) => projects ?? [],
  )
  const reactNativeProjects = Object.values(
    runAutolinking("react-native-config").dependencies,
  ).map(({ platforms }) => platforms.android)

  return [
    path.join(REPOSITORY_ROOT, "node_modules/react-native/ReactAndroid"),
    ...[...expoProjects, ...reactNativeProjects].map(
      ({ sourceDir }) => sourceDir,
    ),
  ]
}
