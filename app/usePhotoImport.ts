import { useRoute } from "@react-navigation/native"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import { Keyboard } from "react-native"

import {
  clearInterruptedForm,
  saveInterruptedForm,
  type FormRoute,
} from "@/app/interruptedForm"
import type { BatchProgress } from "@/components/Form/BatchProgressBar"
import type { FormState } from "@/components/Form/useForm"
import type { FormDraft } from "@/domain/drafts"
import type { TemporaryFile } from "@/domain/files"
import type {
  PickedImage,
  PickerResult,
  PickerSource,
} from "@/services/imagePicker"
import { useServices } from "@/stores/appContext"

type Options = {
  /** The number of photos that the form accepts from one pick. */
  maxCount: number
  /** Receives each square, metadata-free photo. */
  onPhoto(file: TemporaryFile): void
}

type PhotoImport = {
  /** True from the launch of the picker until its last image is processed. */
  isBusy: boolean
  /** null unless images are being processed. */
  progress: BatchProgress | null
  pickPhoto(source: PickerSource): void
  pickPhotos(): void
}

/** Runs the picker and the image processor for `form`. A restored form resumes its interrupted pick. */
export function usePhotoImport(
  form: FormState & { draft: FormDraft },
  { maxCount, onPhoto }: Options,
): PhotoImport {
  const { imagePicker, imageProcessor, temporaryFiles, keyValueStore } =
    useServices()
  const route = useRoute() as FormRoute
  const isRestored = route.params.restoredDraft !== undefined
  const [isBusy, setIsBusy] = useState(isRestored)
  const [progress, setProgress] = useState<BatchProgress | null>(null)
  const isMountedRef = useRef(false)

  async function processImages(images: readonly PickedImage[]): Promise<void> {
    const acceptedImages = images.slice(0, maxCount)
    let skippedCount = images.length - acceptedImages.length
    if (skippedCount > 0) form.setError({ code: "tooManyPhotos", skippedCount })

    // One image at a time: each is decoded at full resolution.
    for (const [index, image] of acceptedImages.entries()) {
      if (!isMountedRef.current) return
      setProgress({ completedCount: index, totalCount: acceptedImages.length })
      const result = await imageProcessor.cropToSquare(image)
      if ("error" in result) {
        skippedCount += 1
        form.setError({
          code: result.error,
          skippedCount: images.length > 1 ? skippedCount : 0,
        })
      } else if (isMountedRef.current) {
        onPhoto(result.file)
      } else {
        temporaryFiles.deleteFile(result.file.uri)
      }
    }
  }

  async function importPhotos(result: PickerResult): Promise<void> {
    // If the activity was destroyed, the next mount needs the persisted form.
    if (isMountedRef.current) clearInterruptedForm(keyValueStore)
    const images = "error" in result ? [] : result.images
    if ("error" in result) form.setError({ code: result.error })
    await processImages(images)
    for (const { uri } of images) temporaryFiles.deleteFile(uri)
    setProgress(null)
    setIsBusy(false)
  }

  function launchPicker(pickImages: () => Promise<PickerResult>): void {
    if (isBusy) return
    Keyboard.dismiss()
    form.setError(null)
    setIsBusy(true)
    saveInterruptedForm(keyValueStore, route, form.draft)
    void pickImages().then(importPhotos)
  }

  const resumeInterruptedPick = useEffectEvent(() => {
    if (isRestored) void imagePicker.takePendingResult().then(importPhotos)
  })
  useEffect(() => {
    isMountedRef.current = true
    resumeInterruptedPick()
    return () => {
      isMountedRef.current = false
    }
  }, [])

  return {
    isBusy,
    progress,
    pickPhoto: (source) => launchPicker(() => imagePicker.pickImage(source)),
    pickPhotos: () =>
      launchPicker(() => imagePicker.pickGalleryImages(maxCount)),
  }
}
