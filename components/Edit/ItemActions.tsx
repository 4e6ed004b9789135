import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import Button from "@/components/Button"

export type ItemActionHandlers = { onEdit(): void; onDelete(): void }

type Props = ItemActionHandlers & {
  name: string
  buttonStyle?: StyleProp<ViewStyle>
}

export default function ItemActions({
  name,
  onEdit,
  onDelete,
  buttonStyle,
}: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <>
      <Button
        isIconOnly
        variant="plain"
        icon="edit-2"
        label={t("edit.editItem", { name })}
        onPress={onEdit}
        style={buttonStyle}
      />
      <Button
        isIconOnly
        variant="plainDanger"
        icon="trash-2"
        label={t("edit.deleteItem", { name })}
        onPress={onDelete}
        style={buttonStyle}
      />
    </>
  )
}
