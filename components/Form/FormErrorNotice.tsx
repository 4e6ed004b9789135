import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import ErrorAnchor from "@/components/Form/ErrorAnchor"
import type { FormError } from "@/components/Form/useForm"
import Notice from "@/components/Notice"
import { MAX_BATCH_SIZE } from "@/domain/drafts"
import { useServices } from "@/stores/appContext"

export default function FormErrorNotice({
  code,
  skippedCount = 0,
}: FormError): ReactNode {
  const { t } = useTranslation()
  const { system } = useServices()
  const messages: Record<FormError["code"], string> = {
    cameraDenied: t("forms.errors.cameraDenied"),
    galleryDenied: t("forms.errors.galleryDenied"),
    cameraUnavailable: t("forms.errors.cameraUnavailable"),
    pickerFailed: t("forms.errors.pickerFailed"),
    imageUnreadable: t("forms.errors.imageUnreadable", {
      count: Math.max(skippedCount, 1),
    }),
    tooManyPhotos: t("forms.errors.tooManyPhotos", { max: MAX_BATCH_SIZE }),
    storageFull: t("forms.errors.storageFull"),
    writeFailed: t("common.writeErrors.writeFailed"),
    readOnly: t("common.writeErrors.readOnly"),
  }
  const isDenial = code === "cameraDenied" || code === "galleryDenied"
  const isCameraError = code === "cameraDenied" || code === "cameraUnavailable"

  return (
    <ErrorAnchor scope="form">
      <Notice
        variant="error"
        icon={isCameraError ? "camera-off" : undefined}
        title={
          skippedCount > 0
            ? t("forms.several.skipped", { count: skippedCount })
            : undefined
        }
        message={messages[code]}
        action={
          isDenial
            ? {
                label: t("common.openSettings"),
                onPress: system.openAppSettings,
              }
            : undefined
        }
      />
    </ErrorAnchor>
  )
}
