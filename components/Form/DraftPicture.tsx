import type { ReactNode } from "react"

import BitmapPicture from "@/components/Picture/BitmapPicture"
import LetterPlaceholder from "@/components/Picture/LetterPlaceholder"
import StoredPicture from "@/components/Picture/StoredPicture"
import SvgPicture from "@/components/Picture/SvgPicture"
import type { DraftFile } from "@/domain/drafts"

type Props = {
  file: DraftFile | null
  /** Gives the placeholder its letter. */
  label: string
  /** The shorter edge of the parent in dp. */
  size: number
}

/** Fills its parent with a form's picture, whether or not it is stored yet. */
export default function DraftPicture({ file, label, size }: Props): ReactNode {
  if (file === null) return <LetterPlaceholder label={label} size={size} />
  if ("text" in file) return <SvgPicture svgText={file.text} />
  if ("uri" in file) return <BitmapPicture {...file} />
  return <StoredPicture fileName={file.fileName} label={label} size={size} />
}
