import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import GuardedPressable from "@/components/Guard/GuardedPressable"
import Icon from "@/components/Icon"
import StoredPicture from "@/components/Picture/StoredPicture"
import type { Card } from "@/domain/records"
import { useSetting } from "@/stores/recordsHooks"
import type { BoardControl } from "@/stores/selection"
import { useSoundState } from "@/stores/soundHooks"
import { radii, spacing, useTheme } from "@/utils/theme"

type Props = {
  card: Card
  control: BoardControl
  size: number
  borderColor: string
}

const MAX_BADGE_SIZE = 56

export default function DisplayPicture({
  card,
  control,
  size,
  borderColor,
}: Props): ReactNode {
  const { colors } = useTheme()
  const speechOn = useSetting("speechOn")
  const isSpeechUnavailable = useSoundState(
    (state) => state.isSpeechUnavailable,
  )
  const isAudible =
    speechOn && (!isSpeechUnavailable || card.recordingUri !== null)
  const badgeSize = Math.min(MAX_BADGE_SIZE, Math.round(size / 4.5))

  return (
    <GuardedPressable control={control} borderRadius={radii.display}>
      <View
        style={[
          styles.frame,
          {
            width: size,
            height: size + 4,
            borderColor,
            backgroundColor: colors.imageBackground,
          },
        ]}
      >
        <StoredPicture
          fileName={card.imageUri}
          label={card.label}
          size={size}
        />
        {isAudible && (
          <View
            style={[
              styles.badge,
              {
                width: badgeSize,
                height: badgeSize,
                backgroundColor: colors.primary,
              },
            ]}
          >
            <Icon name="volume-2" size={badgeSize / 2} color="onPrimary" />
          </View>
        )}
      </View>
    </GuardedPressable>
  )
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: 3,
    borderBottomWidth: 7,
    borderRadius: radii.display,
  },
  badge: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MAX_BADGE_SIZE / 2,
  },
})
