import type {
  ImagePicker,
  PickedImage,
  PickerError,
  PickerResult,
  PickerSource,
} from "@/services/imagePicker"

type FakeImagePicker = ImagePicker & {
  /** A source that has an entry fails with it. */
  errors: Partial<Record<PickerSource, PickerError>>
  /** The number of images that the user selects. 0 cancels the picker. */
  selectionCount: number
  pendingImages: PickedImage[]
}

export function createFakeImagePicker(
  createImage: () => PickedImage,
): FakeImagePicker {
  function pickImages(source: PickerSource, count: number): PickerResult {
    const error = picker.errors[source]
    if (error) return { error }
    return { images: Array.from({ length: count }, createImage) }
  }

  const picker: FakeImagePicker = {
    errors: {},
    selectionCount: 1,
    pendingImages: [],
    pickImage: async (source) =>
      pickImages(source, Math.min(picker.selectionCount, 1)),
    pickGalleryImages: async () => pickImages("gallery", picker.selectionCount),
    takePendingResult: async () => ({ images: picker.pendingImages.splice(0) }),
  }
  return picker
}
