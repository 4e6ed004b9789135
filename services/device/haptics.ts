import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"

import type { Haptics } from "@/services/haptics"

export function createDeviceHaptics(): Haptics {
  return {
    playPulse() {
      // Devices without a haptic engine can reject; every pulse also has visual feedback.
      impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
    },
  }
}
