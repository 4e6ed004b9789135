import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import Button from "@/components/Button"
import Icon from "@/components/Icon"
import Row from "@/components/Row"
import Text from "@/components/Text"
import type { BoardRecords } from "@/domain/records"
import {
  computeRecordsChecksum,
  type BackupStatus,
} from "@/stores/backup/backupStatus"
import { useRecordsState } from "@/stores/recordsHooks"
import { radii, spacing, useTheme } from "@/utils/theme"
import { MAX_FIXED_FONT_SCALE } from "@/utils/typography"

const BADGES = {
  empty: {
    icon: "archive",
    background: "surfaceContainer",
    foreground: "onSurface",
  },
  never: {
    icon: "alert-triangle",
    background: "errorContainer",
    foreground: "error",
  },
  outdated: {
    icon: "clock",
    background: "errorContainer",
    foreground: "error",
  },
  current: {
    icon: "check",
    background: "primaryContainer",
    foreground: "onPrimaryContainer",
  },
} as const

type Props = { status: BackupStatus | null; isBusy: boolean; onSave(): void }

function getBackupState(
  records: BoardRecords,
  status: BackupStatus | null,
): keyof typeof BADGES {
  if (records.categories.length === 0) return "empty"
  if (status === null) return "never"
  return status.checksum === computeRecordsChecksum(records)
    ? "current"
    : "outdated"
}

export default function BackupStatusCard({
  status,
  isBusy,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const records = useRecordsState((state) => state.records)
  const state = getBackupState(records, status)
  const { icon, background, foreground } = BADGES[state]

  return (
    <View style={styles.card}>
      <Row
        leading={
          <View style={[styles.badge, { backgroundColor: colors[background] }]}>
            <Icon name={icon} color={foreground} />
          </View>
        }
        title={t(`backup.status.${state}`)}
        description={
          status === null
            ? t(
                state === "empty"
                  ? "backup.status.emptyHint"
                  : "backup.status.neverHint",
              )
            : t("backup.status.madeOn", { date: new Date(status.createdAt) })
        }
      />
      <View style={styles.action}>
        <Button
          isLarge
          icon="share"
          maxFontScale={MAX_FIXED_FONT_SCALE}
          label={t("backup.saveBackup")}
          isBusy={isBusy}
          isDisabled={state === "empty"}
          onPress={onSave}
        />
        <Text size="caption" color="onSurfaceVariant">
          {t("backup.saveHint")}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 6, paddingBottom: spacing.md },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 48,
    height: 48,
    borderRadius: radii.control,
  },
  action: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
