export interface Haptics {
  /** Plays a light pulse where the device has a haptic engine. */
  playPulse(): void
}
