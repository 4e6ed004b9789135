import { useRef, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"

import { ErrorScrollContext } from "@/components/Form/ErrorAnchor"
import type { FormState } from "@/components/Form/useForm"
import { scrollBodyStyles } from "@/components/ScrollBody"
import { useContentSize } from "@/components/useContentSize"

type Props = { form: FormState; children: ReactNode }

/** From the caret to the keyboard: the rest of the field and the symbol suggestions below it. */
const KEYBOARD_CLEARANCE = 112
/** On a phone in landscape, only the field itself fits between the header and the keyboard. */
const COMPACT_KEYBOARD_CLEARANCE = 24
const MIN_HEIGHT_FOR_FULL_CLEARANCE = 480

/** The scrolling content of a form. It keeps the focused field, or the first error of a failure, in view. */
export default function FormBody({
  form: { status, error, failureCount },
  children,
}: Props): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const viewportHeightRef = useRef(0)
  const handledFailureCountRef = useRef(failureCount)
  const isCompact = useContentSize().height < MIN_HEIGHT_FOR_FULL_CLEARANCE
  const scope = error === null ? "field" : "form"

  function scrollToError(errorView: View): void {
    const isHandled = handledFailureCountRef.current === failureCount
    if (isHandled || contentRef.current === null) return
    handledFailureCountRef.current = failureCount
    errorView.measureLayout(contentRef.current, (_x, y, _width, height) => {
      // Centred, so that the field above the error is visible too.
      const margin = Math.max(0, (viewportHeightRef.current - height) / 2)
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, y - margin),
        animated: false,
      })
    })
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={isCompact ? COMPACT_KEYBOARD_CLEARANCE : KEYBOARD_CLEARANCE}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          scrollBodyStyles.content,
          status !== "editing" && styles.locked,
        ]}
      >
        <ErrorScrollContext value={{ scope, scrollToError }}>
          {children}
        </ErrorScrollContext>
      </View>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  locked: { pointerEvents: "none" },
})
