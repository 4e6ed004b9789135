import { useEffect, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import SpeechNotice from "@/components/SpeechNotice"
import { BACK_BUTTON_WIDTH, HEADER_GAP } from "@/domain/headerLayout"
import { useSoundState } from "@/stores/soundHooks"

const NOTICE_DURATION_MS = 5000

/** The speech notice for a failure that has no Card display. It covers no card and takes no touch. */
export default function HeaderSpeechNotice(): ReactNode {
  const dismissNotice = useSoundState((state) => state.dismissNotice)

  useEffect(() => {
    const timer = setTimeout(dismissNotice, NOTICE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [dismissNotice])

  return (
    <View style={styles.overlay}>
      <SpeechNotice />
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: 0,
    right: 0,
    left: BACK_BUTTON_WIDTH + HEADER_GAP,
    pointerEvents: "none",
  },
})
