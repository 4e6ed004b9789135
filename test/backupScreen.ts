import type { BoardRecords } from "@/domain/records"
import type { FakeFile } from "@/test/fakeFileTransfer"
import type { FakeServices } from "@/test/fakeServices"
import { openEditMode, pressButton } from "@/test/interactions"
import { renderApp } from "@/test/renderApp"

type Options = { pickedFile?: FakeFile; overrides?: Partial<FakeServices> }

/** Renders the app and navigates to Backup and print. */
export async function openBackupScreen(
  records?: BoardRecords,
  { pickedFile, overrides }: Options = {},
) {
  const services = await renderApp(records, overrides)
  services.fileTransfer.nextFile = pickedFile ?? null
  await openEditMode()
  await pressButton("Settings")
  await pressButton("Backup and print")
  return services
}
