import type { ReactNode } from "react"

import type { IconName } from "@/components/Icon"
import Notice from "@/components/Notice"
import { useAnnouncement } from "@/utils/useAnnouncement"

type Props = { title: string; message: string; icon?: IconName }

/** Shows and announces that an operation has finished. */
export default function ResultNotice({
  title,
  message,
  icon = "check-circle",
}: Props): ReactNode {
  useAnnouncement(title)

  return <Notice variant="info" icon={icon} title={title} message={message} />
}
