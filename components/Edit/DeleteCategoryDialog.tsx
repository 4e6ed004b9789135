import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import ConfirmationDialog from "@/components/ConfirmationDialog"
import CategoryThumbnail from "@/components/Picture/CategoryThumbnail"
import Text from "@/components/Text"
import type { Category } from "@/domain/records"
import { useEditState } from "@/stores/editStore"
import { useCards } from "@/stores/recordsHooks"
import { StyleSheet } from "react-native"

export default function DeleteCategoryDialog({
  category,
  onClose,
}: {
  category: Category
  onClose(): void
}): ReactNode {
  const { t } = useTranslation()
  const cardCount = useCards(category.id).length
  const deleteCategory = useEditState((state) => state.deleteCategory)

  function confirmDeletion(): void {
    onClose()
    void deleteCategory(category)
  }

  return (
    <ConfirmationDialog
      isDestructive
      header={
        <>
          <CategoryThumbnail category={category} size={80} />
          <Text isBold isCentered color="onSurfaceVariant" style={styles.name}>
            {category.name}
          </Text>
        </>
      }
      title={t("edit.deleteCategoryQuestion", { count: cardCount })}
      confirmLabel={t("common.delete")}
      confirmIcon="trash-2"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}

const styles = StyleSheet.create({ name: { alignSelf: "stretch" } })
