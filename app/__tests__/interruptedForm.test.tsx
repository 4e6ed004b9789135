import { screen } from "@testing-library/react-native"

import { EMPTY_RECORDS } from "@/domain/records"
import type { FakeServices } from "@/test/fakeServices"
import { findCard, openForm, saveForm, typeText } from "@/test/forms"
import { getButton, pressButton } from "@/test/interactions"
import { pressAndroidBack } from "@/test/platformEvents"
import { renderApp } from "@/test/renderApp"

/** Opens a picker that never returns, and unmounts the app as Android does with its activity. */
async function destroyActivityDuringPick(
  { imagePicker, temporaryFiles }: FakeServices,
  buttonName = "Camera",
) {
  imagePicker.pickImage = () => new Promise(() => {})
  imagePicker.pickGalleryImages = () => new Promise(() => {})
  await pressButton(buttonName)
  screen.unmount()
  const { uri } = temporaryFiles.createFile("picked", "jpg")
  imagePicker.pendingImages = [{ uri, mimeType: "image/jpeg" }]
}

async function interruptCardForm() {
  const services = await openForm(["Food", "Add card"])
  typeText("Label", "Pear")
  await destroyActivityDuringPick(services)
  return services
}

function restartApp(services: FakeServices) {
  return renderApp(undefined, services)
}

function expectHome() {
  expect(getButton("Edit mode")).toBeOnTheScreen()
}

test("saves a restored card form with the pending photo", async () => {
  await restartApp(await interruptCardForm())

  await saveForm()

  expect(getButton("Edit Pear")).toBeOnTheScreen()
})

test("keeps the earlier photo when the picker has no pending one", async () => {
  const services = await openForm(["Food", "Edit Apple", "Gallery"])
  const [uri] = services.temporaryFiles.uris
  await destroyActivityDuringPick(services)
  services.imagePicker.pendingImages = []

  await restartApp(services)
  expect(services.temporaryFiles.uris).toContain(uri)

  await saveForm()
  expect(services.boardStore.files.get("apple.jpg")).toMatchObject({ uri })
})

test("restores the category form", async () => {
  const services = await openForm(["Edit Food"])
  typeText("Name", "Meals")
  await destroyActivityDuringPick(services)
  await restartApp(services)

  await saveForm()

  expect(services.boardStore.records.categories).toMatchObject([
    { name: "Meals", coverImageUri: "food.jpg" },
  ])
})

test("restores the rows of Add several", async () => {
  const services = await openForm(["Food", "Add several"])
  typeText("Label for photo 1", "Pear")
  await destroyActivityDuringPick(services, "Choose more photos")
  await restartApp(services)
  typeText("Label for photo 2", "Plum")

  await saveForm()

  expect(findCard(services, "Pear")).toBeDefined()
  expect(findCard(services, "Plum")).toBeDefined()
})

test("asks before Android's back button discards a restored form", async () => {
  await restartApp(await interruptCardForm())

  await pressAndroidBack()

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
})

test("opens Home when the draft is older than ten minutes", async () => {
  const services = await openForm(["Food", "Add card"])
  const launchTimeMs = Date.now()
  jest.setSystemTime(launchTimeMs - 11 * 60 * 1000)
  await destroyActivityDuringPick(services)
  jest.setSystemTime(launchTimeMs)

  await restartApp(services)

  expectHome()
})

test("restores a draft only once", async () => {
  const services = await restartApp(await interruptCardForm())
  screen.unmount()

  await restartApp(services)

  expectHome()
})

test("opens Home when the picker had returned", async () => {
  const services = await openForm(["Food", "Add card", "Camera"])
  screen.unmount()

  await restartApp(services)

  expectHome()
})

test("opens Home when the draft's category did not load", async () => {
  const services = await interruptCardForm()
  services.boardStore.records = EMPTY_RECORDS

  await restartApp(services)

  expectHome()
})
