import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import Dropdown from "@/components/Dropdown"
import Field from "@/components/Form/Field"
import CategoryThumbnail from "@/components/Picture/CategoryThumbnail"
import { useCategories } from "@/stores/recordsHooks"

type Props = { categoryId: string; onChange(categoryId: string): void }

const THUMBNAIL_SIZE = 36

export default function CategoryField({
  categoryId,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const options = useCategories().map((category) => ({
    value: category.id,
    label: category.name,
    renderLeading: () => (
      <CategoryThumbnail category={category} size={THUMBNAIL_SIZE} />
    ),
  }))

  return (
    <Field title={t("forms.card.category")}>
      <Dropdown
        isLarge
        label={t("forms.card.category")}
        options={options}
        value={categoryId}
        onChange={onChange}
      />
    </Field>
  )
}
