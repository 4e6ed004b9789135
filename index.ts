// Hermes has no `crypto`, which nanoid needs, so this import must stay first.
import "react-native-get-random-values"

import { registerRootComponent } from "expo"
import { createElement } from "react"

import AppRoot from "@/app/AppRoot"
import { openMmkv } from "@/services/device/mmkv"
import { createDeviceServices } from "@/services/device/services"

const services = createDeviceServices(openMmkv)

registerRootComponent(() => createElement(AppRoot, { services }))
