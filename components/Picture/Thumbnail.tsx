import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import StoredPicture from "@/components/Picture/StoredPicture"
import type { ColorId } from "@/domain/records"
import { useTheme } from "@/utils/theme"

type Props = {
  fileName: string | null
  label: string
  colorId: ColorId
  size: number
}

export default function Thumbnail({
  fileName,
  label,
  colorId,
  size,
}: Props): ReactNode {
  const { colors, categoryColors } = useTheme()

  return (
    <View
      style={[
        styles.thumbnail,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colors.imageBackground,
          borderColor: categoryColors[colorId].edge,
        },
      ]}
    >
      <StoredPicture fileName={fileName} label={label} size={size} />
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: { overflow: "hidden", borderWidth: 2 },
})
