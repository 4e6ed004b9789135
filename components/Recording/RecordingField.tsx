import type { ReactNode } from "react"

import type { TemporaryFile } from "@/domain/files"

type Props = {
  /** The playable URI of the current recording, stored or temporary. */
  uri: string | null
  /** Called with a new recording, whose file the caller then owns, or with null on removal. */
  onChange(file: TemporaryFile | null): void
  /** Called when the microphone starts or stops. */
  onRecordingStateChange(isRecording: boolean): void
}

export default function RecordingField(_props: Props): ReactNode {
  return null
}
