import "react-native-get-random-values"

import { registerRootComponent } from "expo"
import { useEffect, useState, type ReactNode } from "react"
import { Platform } from "react-native"

import AppRoot from "@/app/AppRoot"
import { createBrowserServices } from "@/dev/browserServices"
import type { Services } from "@/services/services"

async function createDevServices(): Promise<Services> {
  if (Platform.OS === "web") return createBrowserServices()
  return (await import("@/dev/expoGoServices")).createExpoGoServices()
}

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null)
  useEffect(() => void servicesPromise.then(setServices), [])

  return services && <AppRoot services={services} />
}

// This comes first because it evaluates `expo`, which installs the loader of dynamic imports.
registerRootComponent(DevApp)
const servicesPromise = createDevServices()
