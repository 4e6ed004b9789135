import path from "node:path"

import sharp, { type Sharp } from "sharp"

import appConfig from "@/app.json"

const ASSETS_DIRECTORY = path.resolve(__dirname, "../assets")
const ICON_SIZE_PX = 1024
/** The splash screen shows the logo at 128 dp, on screens of up to 4 px per dp. */
const LOGO_SIZE_PX = 512
/** An Android launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_MARGIN_PX = Math.round((ICON_SIZE_PX * 18) / 108)

const FOREGROUND_STYLESHEET = "#tile { display: none }"
const MASK_STYLESHEET = `${FOREGROUND_STYLESHEET} #sun { fill: black } #hills { fill: black; stroke: black }`

function renderLogo(sizePx: number, stylesheet?: string): Sharp {
  const sourcePath = path.join(ASSETS_DIRECTORY, "logo.svg")
  return sharp(sourcePath, { svg: { stylesheet } }).resize(sizePx, sizePx)
}

/** The App Store rejects an icon with an alpha channel, and iOS rounds the corners itself. */
function renderOpaqueIcon(): Sharp {
  return renderLogo(ICON_SIZE_PX, FOREGROUND_STYLESHEET).flatten({
    background: appConfig.expo.android.adaptiveIcon.backgroundColor,
  })
}

function renderAdaptiveLayer(stylesheet: string): Sharp {
  return renderLogo(ICON_SIZE_PX - 2 * ADAPTIVE_MARGIN_PX, stylesheet).extend({
    top: ADAPTIVE_MARGIN_PX,
    right: ADAPTIVE_MARGIN_PX,
    bottom: ADAPTIVE_MARGIN_PX,
    left: ADAPTIVE_MARGIN_PX,
    background: "transparent",
  })
}

/** Android reads only the alpha channel of a themed icon, so the picture is cut out of the bubble. */
async function renderMonochromeLayer(): Promise<Sharp> {
  const alphaChannel = await renderAdaptiveLayer(MASK_STYLESHEET)
    .flatten({ background: "black" })
    .extractChannel("red")
    .png()
    .toBuffer()
  return sharp({
    create: {
      width: ICON_SIZE_PX,
      height: ICON_SIZE_PX,
      channels: 3,
      background: "white",
    },
  }).joinChannel(alphaChannel)
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    "logo.png": renderLogo(LOGO_SIZE_PX),
    "icon.png": renderOpaqueIcon(),
    "adaptive-icon.png": renderAdaptiveLayer(FOREGROUND_STYLESHEET),
    "monochrome-icon.png": await renderMonochromeLayer(),
  }
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSETS_DIRECTORY, fileName))
    console.log(`Wrote assets/${fileName}`)
  }
}

void generateIcons()
