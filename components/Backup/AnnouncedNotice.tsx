import type { ComponentProps, ReactNode } from "react"

import Notice from "@/components/Notice"
import { useAnnouncement } from "@/utils/useAnnouncement"

type Props = Omit<ComponentProps<typeof Notice>, "variant"> & { title: string }

/** An info notice whose title the screen reader speaks when it appears. */
export default function AnnouncedNotice(props: Props): ReactNode {
  useAnnouncement(props.title)

  return <Notice {...props} variant="info" />
}
