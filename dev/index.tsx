import "react-native-get-random-values"

import { registerRootComponent } from "expo"
import { useEffect, useState, type ReactNode } from "react"

import AppRoot from "@/app/AppRoot"
import { createBrowserServices } from "@/dev/browserServices"
import type { Services } from "@/services/services"

const servicesPromise = createBrowserServices()

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null)
  useEffect(() => void servicesPromise.then(setServices), [])

  return services && <AppRoot services={services} />
}

registerRootComponent(DevApp)
