export type PickerSource = "camera" | "gallery"

export type PickerError =
  "cameraDenied" | "galleryDenied" | "cameraUnavailable" | "pickerFailed"

/** The picker's temporary copy of an image. It can hold EXIF tags and must not be stored. */
export type PickedImage = { uri: string; mimeType: string | null }

/** `images` is empty when the user cancelled. */
export type PickerResult = { images: PickedImage[] } | { error: PickerError }

export interface ImagePicker {
  /** Picks one image, with the system's square crop. */
  pickImage(source: PickerSource): Promise<PickerResult>
  pickGalleryImages(maxCount: number): Promise<PickerResult>
  /** Returns the image of a pick during which Android destroyed the activity. */
  getPendingImage(): Promise<PickedImage | null>
}
