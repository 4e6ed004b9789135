import { StyleSheet } from "react-native"

import {
  HEADER_CONTROL_SIZE,
  HEADER_GAP,
  HEADER_MARGIN,
  HEADER_PADDING_BOTTOM,
  HEADER_PADDING_TOP,
} from "@/domain/headerLayout"

/** Shared by the communicator's screens, so that Back and Close lie over nothing tappable on the screen beneath. */
export const headerStyles = StyleSheet.create({
  header: {
    gap: HEADER_GAP,
    paddingHorizontal: HEADER_MARGIN,
    paddingTop: HEADER_PADDING_TOP,
    paddingBottom: HEADER_PADDING_BOTTOM,
  },
  row: { flexDirection: "row", alignItems: "center", gap: HEADER_GAP },
  title: { flex: 1, justifyContent: "center", height: HEADER_CONTROL_SIZE },
})
