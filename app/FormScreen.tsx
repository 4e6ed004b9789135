import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"

import { clearInterruptedForm } from "@/app/interruptedForm"
import ConfirmationDialog from "@/components/ConfirmationDialog"
import EditorScreen from "@/components/EditorScreen"
import type { FormState } from "@/components/Form/useForm"
import { useServices } from "@/stores/appContext"

type Props = {
  form: FormState
  title: string
  overline?: string
  /** True while a photo or a recording is on its way into the draft. */
  hasPendingInput: boolean
  isSaveDisabled: boolean
  onSave(): void
  footer?: ReactNode
  children: ReactNode
}

/** The frame of a form. Cancel and Android's back button both ask before they discard input. */
export default function FormScreen({
  form,
  hasPendingInput,
  isSaveDisabled,
  onSave,
  children,
  ...screenProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const { keyValueStore } = useServices()
  const navigation = useNavigation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const isClosed = form.status === "closed"

  function requestClose(): void {
    if (form.status !== "editing") return
    Keyboard.dismiss()
    if (form.isChanged || hasPendingInput) setIsDialogOpen(true)
    else form.closeForm()
  }

  usePreventRemove(!isClosed, requestClose)
  useEffect(() => {
    if (!isClosed) return
    clearInterruptedForm(keyValueStore)
    navigation.goBack()
  }, [isClosed, keyValueStore, navigation])

  return (
    <EditorScreen
      {...screenProps}
      onCancel={requestClose}
      primaryAction={{
        label: t("common.save"),
        isBusy: form.status === "saving",
        isDisabled: isSaveDisabled,
        onPress: onSave,
      }}
    >
      {children}
      {isDialogOpen && !isClosed && (
        <ConfirmationDialog
          isDestructive
          title={t("forms.discard.title")}
          message={t("forms.discard.message")}
          cancelLabel={t("forms.discard.cancel")}
          confirmLabel={t("forms.discard.confirm")}
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={form.closeForm}
        />
      )}
    </EditorScreen>
  )
}
