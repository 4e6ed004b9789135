import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import type { IconName } from "@/components/Icon"
import Notice, { type NOTICE_COLORS } from "@/components/Notice"
import type { LoadStatus } from "@/services/boardStore"
import { useRecordsState } from "@/stores/recordsHooks"
import { radii, spacing } from "@/utils/theme"

const APPEARANCES: Record<
  Exclude<LoadStatus, "ok">,
  { variant: keyof typeof NOTICE_COLORS; icon: IconName }
> = {
  restoredFromSnapshot: { variant: "info", icon: "life-buoy" },
  recordsSkipped: { variant: "error", icon: "alert-triangle" },
  unreadable: { variant: "error", icon: "alert-triangle" },
  newerVersion: { variant: "info", icon: "lock" },
}

/** Tells the caregiver what was wrong with the stored board at launch, and what to do. */
export default function LoadStatusNotice(): ReactNode {
  const { t } = useTranslation()
  const loadStatus = useRecordsState((state) => state.loadStatus)
  const dismissLoadStatus = useRecordsState((state) => state.dismissLoadStatus)

  if (loadStatus === "ok") return null
  return (
    <ScrollView bounces={false} persistentScrollbar style={styles.container}>
      <Notice
        {...APPEARANCES[loadStatus]}
        title={t(`storage.${loadStatus}.title`)}
        message={t(`storage.${loadStatus}.message`)}
        action={{
          label: t("storage.dismiss"),
          onPress: () => void dismissLoadStatus(),
        }}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // With large text the notice scrolls, and leaves room for the list.
  container: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "65%",
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    borderRadius: radii.control,
  },
})
