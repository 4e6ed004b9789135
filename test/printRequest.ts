import {
  CARD_LAYOUTS,
  listPrintableGroups,
  paginateGroups,
  type PrintRequest,
} from "@/domain/printLayout"
import type { BoardRecords } from "@/domain/records"

/** Returns the request that prints all of `records` as medium cards on A4. */
export function buildPrintRequest(records: BoardRecords): PrintRequest {
  const layout = CARD_LAYOUTS.medium
  return {
    pages: paginateGroups(listPrintableGroups(records), layout),
    layout,
    paper: "a4",
  }
}
