import { useState, type ReactNode } from "react"

import BitmapPicture from "@/components/Picture/BitmapPicture"
import LetterPlaceholder from "@/components/Picture/LetterPlaceholder"
import SvgPicture from "@/components/Picture/SvgPicture"
import { getFileExtension } from "@/domain/files"
import { useServices } from "@/stores/appContext"
import { useFileVersion } from "@/stores/recordsHooks"

type Props = {
  fileName: string | null
  /** Gives the placeholder its letter when there is no file. */
  label: string
  /** The shorter edge of the parent in dp. */
  size: number
}

type FileProps = { fileName: string; version: number; fallback: ReactNode }

/** Fills its parent with a picture from the board's storage. */
export default function StoredPicture({
  fileName,
  label,
  size,
}: Props): ReactNode {
  const version = useFileVersion(fileName ?? "")
  const placeholder = <LetterPlaceholder label={label} size={size} />

  if (fileName === null) return placeholder
  if (getFileExtension(fileName) === "svg") {
    return (
      <StoredSvg key={version} fileName={fileName} fallback={placeholder} />
    )
  }
  return (
    <StoredBitmap
      fileName={fileName}
      version={version}
      fallback={placeholder}
    />
  )
}

function StoredSvg({
  fileName,
  fallback,
}: Omit<FileProps, "version">): ReactNode {
  const { boardStore } = useServices()
  const svgText = boardStore.readSvgText(fileName)

  return svgText ? (
    <SvgPicture svgText={svgText} fallback={fallback} />
  ) : (
    fallback
  )
}

function StoredBitmap({ fileName, version, fallback }: FileProps): ReactNode {
  const { boardStore } = useServices()
  // The URI, not a flag, because the list recycles this component for other cards.
  const [failedUri, setFailedUri] = useState<string | null>(null)
  const uri = boardStore.resolveImageUri(fileName, version)

  if (uri === failedUri) return fallback
  return (
    <BitmapPicture
      uri={uri}
      extension={getFileExtension(fileName)}
      onError={() => setFailedUri(uri)}
    />
  )
}
