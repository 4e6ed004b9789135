import type { Services } from "@/services/services"

export function createBrowserImaging(
  _query: URLSearchParams,
): Pick<Services, "imagePicker" | "imageProcessor" | "temporaryFiles"> {
  return {
    imagePicker: {
      pickImage: async () => ({ error: "pickerFailed" }),
      pickGalleryImages: async () => ({ error: "pickerFailed" }),
      getPendingImage: async () => null,
    },
    imageProcessor: {
      cropToSquare: async () => ({ error: "imageUnreadable" }),
      resizeToFit: async () => ({ error: "imageUnreadable" }),
      createDataUri: async () => null,
    },
    temporaryFiles: { deleteFile() {}, deleteAllFiles() {} },
  }
}
