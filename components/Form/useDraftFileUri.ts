import { isTemporaryFile, type DraftFile } from "@/domain/drafts"
import { useServices } from "@/stores/appContext"
import { useFileVersion } from "@/stores/recordsHooks"

/** Returns the URI of a stored or temporary `file`, and null for any other. */
export function useDraftFileUri(file: DraftFile | null): string | null {
  const { boardStore } = useServices()
  const fileName = file !== null && "fileName" in file ? file.fileName : null
  const version = useFileVersion(fileName ?? "")

  if (fileName !== null) return boardStore.resolveImageUri(fileName, version)
  return isTemporaryFile(file) ? file.uri : null
}
