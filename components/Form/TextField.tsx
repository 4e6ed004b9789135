import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Field from "@/components/Form/Field"
import TextInput from "@/components/TextInput"
import { countCharacters } from "@/domain/text"

type Props = ComponentProps<typeof TextInput> & {
  value: string
  /** In code points. It is shown but not enforced, because `maxLength` cuts pasted text silently. */
  characterLimit: number
  errorMessage: string | null
  isOptional?: boolean
}

export default function TextField({
  characterLimit,
  errorMessage,
  isOptional = false,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const length = countCharacters(inputProps.value)
  const note =
    isOptional && length === 0
      ? t("forms.optional")
      : t("forms.characterCount", { length, max: characterLimit })

  return (
    <Field title={inputProps.label} note={note} errorMessage={errorMessage}>
      <TextInput
        {...inputProps}
        autoComplete="off"
        enterKeyHint="done"
        isInvalid={errorMessage !== null}
      />
    </Field>
  )
}
