import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import AnnouncedNotice from "@/components/Backup/AnnouncedNotice"
import Button from "@/components/Button"
import EditorScreen from "@/components/EditorScreen"
import Row from "@/components/Row"
import ScrollBody from "@/components/ScrollBody"
import Section from "@/components/Settings/Section"
import { MAX_PHRASE_LENGTH } from "@/domain/cards"
import {
  IMPORT_CHANGES,
  IMPORT_OMISSIONS,
  type ImportEvent,
} from "@/domain/openBoard/importMapping"
import type { ImportSummary } from "@/stores/backup/importCategories"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

const EXPLAINED_SECTIONS = [
  { name: "changed", icon: "edit-2", events: IMPORT_CHANGES },
  { name: "leftOut", icon: "minus-circle", events: IMPORT_OMISSIONS },
] as const

type Props = { summary: ImportSummary; onClose(): void }

export default function ImportReport({ summary, onClose }: Props): ReactNode {
  const { t } = useTranslation()

  function formatCounts(events: readonly ImportEvent[]): string {
    return events
      .filter((event) => summary[event])
      .map((event) =>
        t(`backup.import.counts.${event}`, { count: summary[event] ?? 0 }),
      )
      .join(", ")
  }

  return (
    <EditorScreen
      title={t("backup.importBoards")}
      footer={
        <Button
          isLarge
          icon="grid"
          maxFontScale={MAX_FIXED_FONT_SCALE}
          label={t("backup.import.showCategories")}
          onPress={onClose}
        />
      }
    >
      <ScrollBody>
        <AnnouncedNotice
          icon="check-circle"
          title={t("backup.import.doneTitle")}
          message={t("backup.import.doneMessage")}
        />
        <Section icon="plus-circle" title={t("backup.import.added")}>
          <Row
            title={formatCounts(["category", "card", "hiddenCard"])}
            description={formatCounts(["image", "sound"]) || undefined}
          />
        </Section>
        {EXPLAINED_SECTIONS.filter(({ events }) =>
          events.some((event) => summary[event]),
        ).map(({ name, icon, events }) => (
          <Section key={name} icon={icon} title={t(`backup.import.${name}`)}>
            {events
              .filter((event) => summary[event])
              .map((event) => (
                <Row
                  key={event}
                  title={formatCounts([event])}
                  description={t(`backup.import.reasons.${event}`, {
                    maxPhraseLength: MAX_PHRASE_LENGTH,
                  })}
                />
              ))}
          </Section>
        ))}
      </ScrollBody>
    </EditorScreen>
  )
}
