import "react-native-get-random-values"

import { registerRootComponent } from "expo"
import { useEffect, useState, type ReactNode } from "react"
import { Platform } from "react-native"

import AppRoot from "@/app/AppRoot"
import { createBrowserServices } from "@/dev/browserServices"
import type { Services } from "@/services/services"

const servicesPromise =
  Platform.OS === "web"
    ? createBrowserServices()
    : import("@/dev/expoGoServices").then((module) =>
        module.createExpoGoServices(),
      )

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null)
  useEffect(() => void servicesPromise.then(setServices), [])

  return services && <AppRoot services={services} />
}

registerRootComponent(DevApp)
