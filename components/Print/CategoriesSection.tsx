import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import CheckboxRow from "@/components/CheckboxRow"
import CategoryThumbnail from "@/components/Picture/CategoryThumbnail"
import Section from "@/components/Settings/Section"
import { useIsNarrowerThan } from "@/components/useIsNarrowerThan"
import type { CardGroup } from "@/domain/printLayout"

type Props = {
  groups: readonly CardGroup[]
  selectedIds: readonly string[]
  onChange(selectedIds: readonly string[]): void
}

const MIN_WIDTH_FOR_THUMBNAIL = 300

export default function CategoriesSection({
  groups,
  selectedIds,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const hasThumbnail = !useIsNarrowerThan(MIN_WIDTH_FOR_THUMBNAIL)
  const allIds = groups.map(({ category }) => category.id)

  return (
    <Section icon="folder" title={t("print.categories")}>
      <CheckboxRow
        title={t("print.allCategories")}
        description={t("print.hiddenCardsHint")}
        isChecked={selectedIds.length === allIds.length}
        onChange={(isChecked) => onChange(isChecked ? allIds : [])}
      />
      {groups.map(({ category, cards }) => (
        <CheckboxRow
          key={category.id}
          leading={
            hasThumbnail && <CategoryThumbnail category={category} size={48} />
          }
          title={category.name}
          description={t("common.cardCount", { count: cards.length })}
          isChecked={selectedIds.includes(category.id)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...selectedIds, category.id]
                : selectedIds.filter((id) => id !== category.id),
            )
          }
        />
      ))}
    </Section>
  )
}
