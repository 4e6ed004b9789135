import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Button from "@/components/Button"
import ButtonRow from "@/components/ButtonRow"
import Dialog from "@/components/Dialog"
import { listMoves } from "@/domain/moves"
import { useAnnouncement } from "@/utils/useAnnouncement"

type Props = {
  name: string
  index: number
  itemCount: number
  onMove(targetIndex: number): void
  onClose(): void
}

/** Reorders an item with buttons, for people who cannot drag. */
export default function MoveDialog({
  name,
  index,
  itemCount,
  onMove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation()
  const position = t("edit.position", { position: index + 1, total: itemCount })
  useAnnouncement(position)

  return (
    <Dialog
      title={t("edit.reorderItem", { name })}
      message={position}
      onDismiss={onClose}
    >
      <ButtonRow>
        {listMoves(index, itemCount).map((move) => (
          <Button
            key={move.name}
            variant="tonal"
            label={t(`edit.${move.name}`)}
            isDisabled={!move.isPossible}
            onPress={() => onMove(move.targetIndex)}
          />
        ))}
      </ButtonRow>
      <Button isLarge label={t("common.close")} onPress={onClose} />
    </Dialog>
  )
}
