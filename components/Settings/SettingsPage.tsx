import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import EditorScreen from "@/components/EditorScreen"
import Notice from "@/components/Notice"
import ScrollBody from "@/components/ScrollBody"
import type { Settings } from "@/domain/settings"
import type { WriteError } from "@/services/boardStore"
import { useRecordsState } from "@/stores/recordsHooks"

export type SectionProps = {
  settings: Settings
  onChange(changes: Partial<Settings>): void
}

type Props = {
  title: string
  onBack(): void
  children(sectionProps: SectionProps): ReactNode
}

/** A screen whose changes are saved at once. A failed save stays in view below the scrolling rows. */
export default function SettingsPage({
  title,
  onBack,
  children: renderSections,
}: Props): ReactNode {
  const { t } = useTranslation()
  const settings = useRecordsState(({ records }) => records.settings)
  const updateSettings = useRecordsState((state) => state.updateSettings)
  const [writeError, setWriteError] = useState<WriteError | null>(null)

  function saveChanges(changes: Partial<Settings>): void {
    void updateSettings(changes).then(setWriteError)
  }

  return (
    <EditorScreen
      title={title}
      onBack={onBack}
      footer={
        writeError && (
          <Notice
            variant="error"
            message={t(`common.writeErrors.${writeError}`)}
            action={{
              label: t("common.ok"),
              onPress: () => setWriteError(null),
            }}
          />
        )
      }
    >
      <ScrollBody>
        {renderSections({ settings, onChange: saveChanges })}
      </ScrollBody>
    </EditorScreen>
  )
}
