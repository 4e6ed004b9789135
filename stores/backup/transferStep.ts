import type { Backup } from "@/domain/openBoard/restoreMapping"
import {
  TransferError,
  type TransferErrorCode,
} from "@/domain/openBoard/transferError"
import type { BackupStatus } from "@/stores/backup/backupStatus"
import type { ImportSummary } from "@/stores/backup/importCategories"
import type { FileContents, RestoreRefusal } from "@/stores/backup/inspectFile"

export type FilePurpose = "restore" | "import"

export type TransferStep =
  | { name: "start" }
  | {
      name: "shared"
      missingFileCount: number
      previousStatus: BackupStatus | null
    }
  | { name: "confirmRestore"; contents: FileContents; backup: Backup }
  | { name: "restored"; skippedFileCount: number }
  | { name: "selectBoards"; contents: FileContents; refusal?: RestoreRefusal }
  | { name: "imported"; summary: ImportSummary }

function getNoBoardsError({
  archive,
  emptyBoardCount,
  unreadableBoardCount,
}: FileContents): TransferErrorCode {
  if (unreadableBoardCount > 0)
    return archive.isZip ? "damagedFile" : "notBoardFile"
  return emptyBoardCount > 0 ? "noCards" : "noBoards"
}

/** A file that cannot be restored is offered for import, so that nothing usable is refused. */
export function getReviewStep(
  contents: FileContents,
  purpose: FilePurpose,
): TransferStep {
  const { backup, boards } = contents
  if (purpose === "restore" && typeof backup !== "string")
    return { name: "confirmRestore", contents, backup }
  if (boards.length === 0) throw new TransferError(getNoBoardsError(contents))
  const refusal =
    purpose === "restore" && typeof backup === "string" ? backup : undefined
  return { name: "selectBoards", contents, refusal }
}
