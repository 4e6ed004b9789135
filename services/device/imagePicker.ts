import type { ImagePickerOptions, ImagePickerResult } from "expo-image-picker"

import type {
  ImagePicker,
  PickerError,
  PickerResult,
} from "@/services/imagePicker"

type PickerModule = typeof import("expo-image-picker")

/** At quality 1 the picker copies the file instead of encoding it a second time. */
const COMMON_OPTIONS: ImagePickerOptions = { mediaTypes: "images", quality: 1 }

const SQUARE_CROP_OPTIONS: ImagePickerOptions = {
  ...COMMON_OPTIONS,
  allowsEditing: true,
  aspect: [1, 1],
}

const ERRORS_BY_CODE = new Map<unknown, PickerError>([
  // Android 7 to 9 asks for the storage permission only when the camera is launched.
  ["ERR_USER_REJECTED_PERMISSIONS", "cameraDenied"],
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "cameraUnavailable"],
])

function convertResult({ assets }: ImagePickerResult): PickerResult {
  return {
    images: (assets ?? []).map(({ uri, mimeType }) => ({
      uri,
      mimeType: mimeType ?? null,
    })),
  }
}

async function launchCamera(picker: PickerModule): Promise<PickerResult> {
  const { granted } = await picker.requestCameraPermissionsAsync()
  if (!granted) return { error: "cameraDenied" }
  return convertResult(await picker.launchCameraAsync(SQUARE_CROP_OPTIONS))
}

async function launchGallery(
  picker: PickerModule,
  options: ImagePickerOptions,
): Promise<PickerResult> {
  const { granted } = await picker.requestMediaLibraryPermissionsAsync()
  if (!granted) return { error: "galleryDenied" }
  return convertResult(await picker.launchImageLibraryAsync(options))
}

async function readPendingResult(picker: PickerModule): Promise<PickerResult> {
  const result = await picker.getPendingResultAsync()
  if (result === null) return { images: [] }
  return "code" in result ? { error: "pickerFailed" } : convertResult(result)
}

export function createDeviceImagePicker(
  isDiskSpaceLow: () => boolean,
): ImagePicker {
  async function runOperation(
    operation: (picker: PickerModule) => Promise<PickerResult>,
  ): Promise<PickerResult> {
    try {
      return await operation(await import("expo-image-picker"))
    } catch (error) {
      const knownError = ERRORS_BY_CODE.get((error as { code?: unknown }).code)
      if (knownError) return { error: knownError }
      return { error: isDiskSpaceLow() ? "storageFull" : "pickerFailed" }
    }
  }

  return {
    pickImage: (source) =>
      runOperation((picker) =>
        source === "camera"
          ? launchCamera(picker)
          : launchGallery(picker, SQUARE_CROP_OPTIONS),
      ),
    pickGalleryImages: (maxCount) =>
      runOperation((picker) =>
        launchGallery(picker, {
          ...COMMON_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: maxCount,
        }),
      ),
    takePendingResult: () => runOperation(readPendingResult),
  }
}
