import { Image } from "expo-image"
import type { ReactNode } from "react"

import logoSource from "@/assets/logo.png"

export default function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={logoSource}
      style={{ width: size, height: size }}
    />
  )
}
