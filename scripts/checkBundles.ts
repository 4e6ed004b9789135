import { execFileSync } from "node:child_process"
import fs from "node:fs"
import path from "node:path"

type BundleModule = { sourcePath: string; code: string }

/** `prelude` is the code before the first module: Metro's runtime and the polyfills. */
type Bundle = { prelude: string; modules: BundleModule[] }

const OUTPUT_DIRECTORY = "dist"
const MAX_BYTECODE_BYTES = 4_500_000

const DEV_SOURCE_PATTERN = /^\/(dev|test)\//
/** The pictures, their keywords and their aliases. */
const SYMBOL_DATA_PATTERN =
  /\/(fluent-emoji-flat\/|emojibase-data\/|symbolAliases\.json$)/
const MODULE_START_PATTERN = /^(?=__d\(function)/m

/** hermes-compiler has no build for Linux on Arm. */
const HERMESC_PATHS: Record<string, string> = {
  "darwin-arm64": "osx-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "linux-x64": "linux64-bin/hermesc",
  "win32-x64": "win64-bin/hermesc.exe",
}

/** Exports unminified JavaScript, which is what a release build passes to the Hermes compiler. */
function exportBundles(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--source-maps",
      "--no-minify",
      "--no-bytecode",
      `--output-dir=${OUTPUT_DIRECTORY}`,
    ],
    {
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  )
}

function readOutputFile(relativePath: string): string {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8")
}

/** The source map lists the modules in bundle order, after the prelude and from the entry point on. */
function readBundle(platform: string): Bundle {
  const bundlePath = JSON.parse(readOutputFile("metadata.json")).fileMetadata[
    platform
  ].bundle
  const [prelude = "", ...moduleCodes] =
    readOutputFile(bundlePath).split(MODULE_START_PATTERN)
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`))
  const sourcePaths = sources.slice(-moduleCodes.length)
  if (sourcePaths[0] !== "/index.ts") {
    throw new Error(
      `The first module of the ${platform} bundle is ${sourcePaths[0]}; expected /index.ts`,
    )
  }
  return {
    prelude,
    modules: moduleCodes.map((code, index) => ({
      sourcePath: sourcePaths[index],
      code,
    })),
  }
}

function checkSources(platform: string, { modules }: Bundle): void {
  const devSourcePaths = modules
    .map(({ sourcePath }) => sourcePath)
    .filter((sourcePath) => DEV_SOURCE_PATTERN.test(sourcePath))
  if (devSourcePaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${devSourcePaths.join(", ")}`,
    )
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/ or test/`)
}

/** Compiles `bundle` with the flags of a release build, and returns the size in bytes. */
function measureBytecode(
  hermescPath: string,
  { prelude, modules }: Bundle,
): number {
  const inputPath = path.join(OUTPUT_DIRECTORY, "measured.js")
  const outputPath = path.join(OUTPUT_DIRECTORY, "measured.hbc")
  fs.writeFileSync(
    inputPath,
    prelude + modules.map(({ code }) => code).join(""),
  )
  execFileSync(require.resolve(`hermes-compiler/hermesc/${hermescPath}`), [
    "-emit-binary",
    "-O",
    "-output-source-map",
    "-w",
    `-out=${outputPath}`,
    inputPath,
  ])
  return fs.statSync(outputPath).size
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`
}

function checkBytecodeSize(bundle: Bundle): void {
  const host = `${process.platform}-${process.arch}`
  const hermescPath = HERMESC_PATHS[host]
  if (hermescPath === undefined) {
    console.log(`Bytecode size not checked: no Hermes compiler for ${host}`)
    return
  }

  const totalBytes = measureBytecode(hermescPath, bundle)
  const codeBytes = measureBytecode(hermescPath, {
    ...bundle,
    modules: bundle.modules.filter(
      ({ sourcePath }) => !SYMBOL_DATA_PATTERN.test(sourcePath),
    ),
  })
  console.log(
    `Android bytecode: ${formatMegabytes(totalBytes)} with symbol data, ${formatMegabytes(codeBytes)} without`,
  )
  if (codeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bytecode without symbol data is ${codeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    )
  }
}

exportBundles()
const androidBundle = readBundle("android")
checkSources("android", androidBundle)
checkSources("ios", readBundle("ios"))
checkBytecodeSize(androidBundle)
