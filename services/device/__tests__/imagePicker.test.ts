import * as ExpoImagePicker from "expo-image-picker"

import { createDeviceImagePicker } from "@/services/device/imagePicker"

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}))

const IMAGE = { uri: "file:///cache/a.jpeg", mimeType: "image/heic" }
const RESULT = { canceled: false, assets: [{ ...IMAGE, width: 9, height: 9 }] }

const expoPicker = jest.mocked(ExpoImagePicker)
const picker = createDeviceImagePicker(() => false)

beforeEach(() => {
  jest.clearAllMocks()
  expoPicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  expoPicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
  })
  expoPicker.launchCameraAsync.mockResolvedValue(RESULT)
  expoPicker.launchImageLibraryAsync.mockResolvedValue(RESULT)
})

describe.each([
  {
    source: "camera",
    otherSource: "gallery",
    requestPermission: expoPicker.requestCameraPermissionsAsync,
    launchPicker: expoPicker.launchCameraAsync,
  },
  {
    source: "gallery",
    otherSource: "camera",
    requestPermission: expoPicker.requestMediaLibraryPermissionsAsync,
    launchPicker: expoPicker.launchImageLibraryAsync,
  },
])("$source", ({ source, otherSource, requestPermission, launchPicker }) => {
  test("returns the picked image", async () => {
    expect(await picker.pickImage(source)).toEqual({ images: [IMAGE] })
  })

  test("requests the system's square crop", async () => {
    await picker.pickImage(source)

    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
    )
  })

  test("returns no image after a cancellation", async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null })

    expect(await picker.pickImage(source)).toEqual({ images: [] })
  })

  test("reports a denial without launching", async () => {
    requestPermission.mockResolvedValue({ granted: false })

    expect(await picker.pickImage(source)).toEqual({ error: `${source}Denied` })
    expect(launchPicker).not.toHaveBeenCalled()
  })

  test("leaves the other source usable when denied", async () => {
    requestPermission.mockResolvedValue({ granted: false })

    expect(await picker.pickImage(otherSource)).toEqual({ images: [IMAGE] })
  })
})

test.each([
  ["ERR_USER_REJECTED_PERMISSIONS", true, "cameraDenied"],
  ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", false, "cameraUnavailable"],
  ["ERR_FAILED_TO_WRITE_FILE", true, "storageFull"],
  ["ERR_FAILED_TO_WRITE_FILE", false, "pickerFailed"],
])("maps %s with isDiskSpaceLow %s to %s", async (code, isLow, error) => {
  expoPicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code }),
  )

  const result = await createDeviceImagePicker(() => isLow).pickImage("camera")

  expect(result).toEqual({ error })
})

test("never combines multiple selection with editing", async () => {
  await picker.pickGalleryImages(30)

  const [options] = expoPicker.launchImageLibraryAsync.mock.lastCall
  expect(options).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 30,
  })
  expect(options.allowsEditing).toBeUndefined()
})

test.each([
  ["a pending image", RESULT, { images: [IMAGE] }],
  ["no pending result", null, { images: [] }],
  ["a pending error", { code: "ERR", message: "" }, { error: "pickerFailed" }],
])("converts %s", async (_, pendingResult, expected) => {
  expoPicker.getPendingResultAsync.mockResolvedValue(pendingResult)

  expect(await picker.takePendingResult()).toEqual(expected)
})
