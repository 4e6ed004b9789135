import type { InitialState } from "@react-navigation/native"

import { takeInterruptedForm } from "@/app/interruptedForm"
import type { AppContextValue } from "@/stores/appContext"

/**
 * Returns the navigation state that reopens an interrupted form. Without one, it deletes the
 * temporary files of earlier launches and returns undefined, which means Home.
 */
export function getInitialNavigationState({
  services,
  recordsStore,
}: AppContextValue): InitialState | undefined {
  const formRoute = takeInterruptedForm(services.keyValueStore)
  const categoryId = formRoute?.params.categoryId
  const { categories } = recordsStore.getState().records
  const isCategoryMissing =
    categoryId !== undefined && !categories.some(({ id }) => id === categoryId)
  if (formRoute === null || isCategoryMissing) {
    services.temporaryFiles.deleteAllFiles()
    return undefined
  }

  const cardListRoutes =
    formRoute.name === "CategoryForm"
      ? []
      : [{ name: "EditCards", params: { categoryId } }]
  const routes = [{ name: "EditCategories" }, ...cardListRoutes, formRoute]
  return { routes: [{ name: "Home" }, { name: "EditMode", state: { routes } }] }
}
