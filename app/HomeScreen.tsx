import { useIsFocused } from "@react-navigation/native"
import type { ReactNode } from "react"

import type { RootScreenProps } from "@/app/routes"
import { useBackPressInterceptor } from "@/app/useBackPressInterceptor"
import GridScreen from "@/components/Grid/GridScreen"
import EmptyHome from "@/components/Home/EmptyHome"
import HomeHeader from "@/components/Home/HomeHeader"
import SpeechRecovery from "@/components/Home/SpeechRecovery"
import CategoryTile from "@/components/Tile/CategoryTile"
import { PLAIN_HEADER_HEIGHT } from "@/domain/headerLayout"
import { useAppContext } from "@/stores/appContext"
import { useCategories } from "@/stores/recordsHooks"
import { useAppStateListener } from "@/utils/useAppStateListener"

export default function HomeScreen({
  navigation,
}: RootScreenProps<"Home">): ReactNode {
  const { inputStore } = useAppContext()
  const categories = useCategories()
  const isFocused = useIsFocused()
  useBackPressInterceptor(isFocused)
  useAppStateListener("background", () =>
    inputStore.setState({ hasPassedGate: false }),
  )

  function openEditMode(): void {
    inputStore.setState({ hasPassedGate: true })
    navigation.navigate("EditMode")
  }

  function openCategoryForm(): void {
    navigation.navigate("EditMode", {
      screen: "CategoryForm",
      params: {},
      initial: false,
    })
  }

  return (
    <>
      <GridScreen
        header={<HomeHeader onOpenEditMode={openEditMode} />}
        headerHeight={PLAIN_HEADER_HEIGHT}
        items={categories}
        getLabel={(category) => category.name}
        getControl={({ id, name }) => ({
          id,
          label: name,
          startsLockout: true,
          onActivate: () => navigation.navigate("Board", { categoryId: id }),
        })}
        renderTile={(category, control, layout) => (
          <CategoryTile category={category} control={control} layout={layout} />
        )}
        emptyState={<EmptyHome onCreateCategory={openCategoryForm} />}
        isFocused={isFocused}
      />
      {isFocused && <SpeechRecovery />}
    </>
  )
}
