import { useIsFocused } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { exitEditMode } from "@/app/exitEditMode"
import type { EditScreenProps } from "@/app/routes"
import Button from "@/components/Button"
import CategoryRow from "@/components/Edit/CategoryRow"
import DeleteCategoryDialog from "@/components/Edit/DeleteCategoryDialog"
import ListActionStatus from "@/components/Edit/ListActionStatus"
import ReorderableGrid from "@/components/Edit/ReorderableGrid"
import { useCategoryRowLayout } from "@/components/Edit/useCategoryRowLayout"
import EditorScreen from "@/components/EditorScreen"
import EmptyState from "@/components/EmptyState"
import LoadStatusNotice from "@/components/Storage/LoadStatusNotice"
import type { Category } from "@/domain/records"
import { useEditState } from "@/stores/editStore"
import { useCategories } from "@/stores/recordsHooks"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

export default function EditCategoriesScreen({
  navigation,
}: EditScreenProps<"EditCategories">): ReactNode {
  const { t } = useTranslation()
  const categories = useCategories()
  const moveCategory = useEditState((state) => state.moveCategory)
  const isFocused = useIsFocused()
  const [categoryToDelete, setCategoryToDelete] = useState<Category | null>(
    null,
  )
  const rowLayout = useCategoryRowLayout(categories)
  const isEmpty = categories.length === 0

  function openNewCategoryForm(): void {
    navigation.navigate("CategoryForm", {})
  }

  return (
    <EditorScreen
      overline={t("edit.overline")}
      title={t("edit.categories")}
      secondaryAction={{
        label: t("edit.settings"),
        icon: "sliders",
        onPress: () => navigation.navigate("Settings"),
      }}
      primaryAction={{
        label: t("common.done"),
        icon: "check",
        onPress: () => exitEditMode(navigation),
      }}
      footer={
        <>
          {isFocused && <ListActionStatus />}
          <Button
            isLarge
            icon="plus"
            variant={isEmpty ? "tonal" : "primary"}
            label={t("edit.addCategory")}
            maxFontScale={MAX_FIXED_FONT_SCALE}
            onPress={openNewCategoryForm}
          />
        </>
      }
    >
      <LoadStatusNotice />
      {isEmpty ? (
        <EmptyState
          icon="folder"
          title={t("board.noCategories")}
          message={t("edit.noCategoriesHint")}
        >
          <Button
            isLarge
            icon="plus"
            label={t("board.createFirstCategory")}
            onPress={openNewCategoryForm}
          />
        </EmptyState>
      ) : (
        <ReorderableGrid
          items={categories}
          columnCount={1}
          itemSize={rowLayout.size}
          getName={(category) => category.name}
          onMove={moveCategory}
          renderItem={(category, dragHandle) => (
            <CategoryRow
              category={category}
              layout={rowLayout}
              dragHandle={dragHandle}
              onOpen={() =>
                navigation.navigate("EditCards", { categoryId: category.id })
              }
              onEdit={() =>
                navigation.navigate("CategoryForm", { categoryId: category.id })
              }
              onDelete={() => setCategoryToDelete(category)}
            />
          )}
        />
      )}
      {categoryToDelete && (
        <DeleteCategoryDialog
          category={categoryToDelete}
          onClose={() => setCategoryToDelete(null)}
        />
      )}
    </EditorScreen>
  )
}
