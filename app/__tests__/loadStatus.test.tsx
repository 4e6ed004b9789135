import { screen } from "@testing-library/react-native"

import { createDeviceBoardStore } from "@/services/device/boardStore"
import { installDiskWithBoard } from "@/test/deviceStores"
import {
  openEditMode,
  pressButton,
  queryButton,
  tapControl,
} from "@/test/interactions"
import { createMemoryBoardStore } from "@/test/memoryBoardStore"
import { renderApp } from "@/test/renderApp"

test.each([
  ["restoredFromSnapshot", "The board was recovered"],
  ["recordsSkipped", "Part of the board could not be read"],
  ["unreadable", "The saved board could not be read"],
  ["newerVersion", "Update Showsay to make changes"],
])("Edit mode explains the status %s", async (loadStatus, expectedTitle) => {
  const boardStore = Object.assign(createMemoryBoardStore(), { loadStatus })
  await renderApp(undefined, { boardStore })

  await openEditMode()

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
})

describe("after MMKV has discarded the board", () => {
  let disk, services

  function launchApp() {
    return renderApp(undefined, {
      boardStore: createDeviceBoardStore(disk.mmkv),
    })
  }

  async function restartIntoEditMode() {
    screen.unmount()
    await launchApp()
    await openEditMode()
  }

  beforeEach(async () => {
    disk = await installDiskWithBoard()
    disk.mmkvValues.clear()
    services = await launchApp()
  })

  test("a card still speaks", async () => {
    await tapControl("Food")
    await tapControl("Apple")

    expect(services.speech.spokenTexts).toEqual(["Apple"])
  })

  test("the notice outlasts a restart", async () => {
    await restartIntoEditMode()

    expect(screen.getByText("The board was recovered")).toBeOnTheScreen()
  })

  test("Dismiss hides the notice", async () => {
    await openEditMode()

    await pressButton("Dismiss")

    expect(screen.queryByText("The board was recovered")).toBeNull()
  })

  test("a dismissed notice stays hidden after a restart", async () => {
    await openEditMode()
    await pressButton("Dismiss")

    await restartIntoEditMode()

    expect(queryButton("Dismiss")).toBeNull()
  })
})
