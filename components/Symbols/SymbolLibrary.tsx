import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, Modal, StyleSheet, View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"

import Button from "@/components/Button"
import EditorScreen from "@/components/EditorScreen"
import EmptyState from "@/components/EmptyState"
import SymbolBrowser from "@/components/Symbols/SymbolBrowser"
import { useSymbolLoad } from "@/components/Symbols/symbolHooks"
import Text from "@/components/Text"
import { spacing, useTheme } from "@/utils/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

type Props = { onSelect(svgText: string): void; onClose(): void }

/** A full-screen modal that is open for as long as it is rendered. */
export default function SymbolLibrary({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { loadState, retryLoad } = useSymbolLoad()
  useAnnouncement(
    loadState.status === "failed" ? t("symbols.loadFailed") : null,
  )

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.background}
      aria-label={t("symbols.title")}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      {/* iOS detaches the views under a full-screen modal, so the root provider misses a rotation. */}
      <SafeAreaProvider onAccessibilityEscape={onClose}>
        <EditorScreen
          isModal
          isFullWidth
          title={t("symbols.title")}
          onBack={onClose}
        >
          {loadState.status === "loading" && (
            <View style={styles.loading}>
              <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.primary}
              />
              <Text color="onSurfaceVariant" isCentered>
                {t("symbols.loading")}
              </Text>
            </View>
          )}
          {loadState.status === "failed" && (
            <EmptyState
              icon="alert-circle"
              title={t("symbols.loadFailed")}
              message={t("symbols.loadFailedAdvice")}
            >
              <Button
                icon="refresh-cw"
                label={t("symbols.retry")}
                onPress={retryLoad}
              />
            </EmptyState>
          )}
          {loadState.status === "loaded" && (
            <SymbolBrowser
              symbolSet={loadState.symbolSet}
              onSelect={onSelect}
            />
          )}
        </EditorScreen>
      </SafeAreaProvider>
    </Modal>
  )
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.lg,
  },
})
