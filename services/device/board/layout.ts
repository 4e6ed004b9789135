import { Directory, File, Paths } from "expo-file-system"

export type BoardDirectories = Record<
  "images" | "snapshots" | "staging" | "quarantine" | "trash",
  Directory
>

/** What one save writes before its commit. */
export type StagingArea = {
  files: Directory
  snapshot: File
  /** One file name a line. */
  deletionList: File
}

/** The result is valid for one launch: an iOS update changes the paths. */
export function getBoardDirectories(): BoardDirectories {
  return {
    images: new Directory(Paths.document, "images"),
    snapshots: new Directory(Paths.document, "snapshots"),
    staging: new Directory(Paths.document, "staging"),
    quarantine: new Directory(Paths.document, "quarantine"),
    trash: new Directory(Paths.cache, "trash"),
  }
}

export function getStagingArea(
  directories: BoardDirectories,
  sequence: number,
): StagingArea {
  const root = new Directory(directories.staging, String(sequence))
  return {
    files: new Directory(root, "files"),
    snapshot: new File(root, `${sequence}.jsonl`),
    deletionList: new File(root, "deletions.txt"),
  }
}
