import { render } from "@testing-library/react-native"

import LanguageProvider from "@/app/LanguageProvider"
import SymbolSuggestions from "@/components/Symbols/SymbolSuggestions"
import { AppContext, createAppContextValue } from "@/stores/appContext"
import { buildRecords } from "@/test/builders"
import { createFakeServices } from "@/test/fakeServices"
import { advanceTime, getButton } from "@/test/interactions"
import { waitForSymbols } from "@/test/symbolForms"

test.each([
  ["de", "Apfel", "roter Apfel"],
  ["pl", "pomocy", "pomoc"],
])(
  "in %s, %j suggests a button named %j",
  async (language, query, expectedName) => {
    jest.useFakeTimers()
    const services = createFakeServices(
      buildRecords({ settings: { language } }),
    )

    render(
      <AppContext value={createAppContextValue(services)}>
        <LanguageProvider>
          <SymbolSuggestions
            query={query}
            selectedSvgText={null}
            onSelect={jest.fn()}
          />
        </LanguageProvider>
      </AppContext>,
    )
    await advanceTime(0)
    await waitForSymbols()

    expect(getButton(expectedName)).toBeOnTheScreen()
  },
)
