export type PickerSource = "camera" | "gallery"

export type PickerError =
  | "cameraDenied"
  | "galleryDenied"
  | "cameraUnavailable"
  | "storageFull"
  | "pickerFailed"

/** The picker's temporary copy of an image. It can hold EXIF tags and must not be stored. */
export type PickedImage = { uri: string; mimeType: string | null }

/** `images` is empty when the user cancelled. */
export type PickerResult = { images: PickedImage[] } | { error: PickerError }

/** No method rejects. Run one pick at a time: on iOS a second one leaves the first unsettled. */
export interface ImagePicker {
  /** Picks one image, with the system's square crop. */
  pickImage(source: PickerSource): Promise<PickerResult>
  /** Older Android pickers ignore `maxCount`, so the result can be longer. */
  pickGalleryImages(maxCount: number): Promise<PickerResult>
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  takePendingResult(): Promise<PickerResult>
}
