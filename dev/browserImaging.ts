import { createFakeImagePicker } from "@/dev/fakeImagePicker"
import { SAMPLE_PHOTO_URL } from "@/dev/samplePhoto"
import { createDeviceImagePicker } from "@/services/device/imagePicker"
import { createDeviceImageProcessor } from "@/services/device/imageProcessor"
import type { ImagePicker, PickerSource } from "@/services/imagePicker"
import type { Services } from "@/services/services"
import type { TemporaryFiles } from "@/services/temporaryFiles"

/** expo-file-system reports 0 free bytes in a browser. */
const isDiskSpaceLow = (): boolean => false

/** A source that `query` names uses the fake; any other opens the browser's file chooser. */
function createBrowserImagePicker(query: URLSearchParams): ImagePicker {
  const devicePicker = createDeviceImagePicker(isDiskSpaceLow)
  const fakePicker = createFakeImagePicker(() => ({
    uri: SAMPLE_PHOTO_URL,
    mimeType: "image/jpeg",
  }))
  const { errors } = fakePicker
  if (query.get("camera") === "denied") errors.camera = "cameraDenied"
  if (query.get("camera") === "unavailable") errors.camera = "cameraUnavailable"
  if (query.get("gallery") === "denied") errors.gallery = "galleryDenied"
  const getPicker = (source: PickerSource): ImagePicker =>
    query.has(source) ? fakePicker : devicePicker

  return {
    pickImage: (source) => getPicker(source).pickImage(source),
    pickGalleryImages: getPicker("gallery").pickGalleryImages,
    takePendingResult: devicePicker.takePendingResult,
  }
}

export function createBrowserImaging(
  query: URLSearchParams,
): Pick<Services, "imagePicker" | "imageProcessor" | "temporaryFiles"> {
  const temporaryFiles: TemporaryFiles = {
    deleteFile: (uri) => URL.revokeObjectURL(uri),
    // Object URLs cannot be listed, and none outlives the page.
    deleteAllFiles() {},
  }

  return {
    imagePicker: createBrowserImagePicker(query),
    imageProcessor: createDeviceImageProcessor(temporaryFiles, isDiskSpaceLow),
    temporaryFiles,
  }
}
