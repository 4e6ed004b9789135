import { createFakeImagePicker } from "@/dev/fakeImagePicker"
import type { TemporaryFile } from "@/domain/files"
import type { PickedImage } from "@/services/imagePicker"
import {
  getOutputExtension,
  type ImageProcessor,
  type ProcessingError,
  type ProcessingResult,
} from "@/services/imageProcessor"
import type { TemporaryFiles } from "@/services/temporaryFiles"

type FakeTemporaryFiles = TemporaryFiles & {
  /** The files that exist. */
  uris: Set<string>
  createFile(directoryName: string, extension: string): TemporaryFile
}

type FakeImageProcessor = ImageProcessor & {
  /** The input of each call so far. */
  inputImages: PickedImage[]
  /** The outcomes of the next calls, in order. null and a missing entry are successes. */
  nextErrors: (ProcessingError | null)[]
  /** The time that each call takes. */
  durationMs: number
}

function createFakeTemporaryFiles(): FakeTemporaryFiles {
  const uris = new Set<string>()
  let fileCount = 0
  return {
    uris,
    createFile(directoryName, extension) {
      fileCount += 1
      const uri = `cache://${directoryName}/${fileCount}.${extension}`
      uris.add(uri)
      return { extension, uri }
    },
    deleteFile: (uri) => void uris.delete(uri),
    deleteAllFiles: () => uris.clear(),
  }
}

function createFakeImageProcessor(
  temporaryFiles: FakeTemporaryFiles,
): FakeImageProcessor {
  async function processImage(image: PickedImage): Promise<ProcessingResult> {
    processor.inputImages.push(image)
    if (processor.durationMs > 0)
      await new Promise((resolve) => setTimeout(resolve, processor.durationMs))
    const error = processor.nextErrors.shift()
    if (error) return { error }
    return {
      file: temporaryFiles.createFile("processed", getOutputExtension(image)),
    }
  }

  const processor: FakeImageProcessor = {
    inputImages: [],
    nextErrors: [],
    durationMs: 0,
    cropToSquare: processImage,
    resizeToFit: processImage,
    async createDataUri(image) {
      const result = await processImage(image)
      if ("error" in result) return null
      temporaryFiles.deleteFile(result.file.uri)
      return `data:image/jpeg;base64,${btoa(image.uri)}`
    },
  }
  return processor
}

export function createFakeImaging() {
  const temporaryFiles = createFakeTemporaryFiles()
  return {
    imagePicker: createFakeImagePicker(() => ({
      uri: temporaryFiles.createFile("picked", "jpg").uri,
      mimeType: "image/jpeg",
    })),
    imageProcessor: createFakeImageProcessor(temporaryFiles),
    temporaryFiles,
  }
}
