import sharp from "sharp"

const PHOTO_SIZE = 1024
const JPEG_QUALITY = 80

/** Renders a landscape with sensor-like noise, so that the JPEG has a photo's size and decoding cost. */
export async function createSyntheticPhoto(seed: number): Promise<Buffer> {
  const hue = (seed * 47 + 200) % 360
  const sunX = 200 + ((seed * 131 + 520) % 620)
  const hillY = 520 + ((seed * 71) % 160)
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE}" height="${PHOTO_SIZE}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="hsl(${hue},70%,58%)"/><stop offset="1" stop-color="hsl(${hue + 30},85%,90%)"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${sunX}" cy="280" r="120" fill="#FFE9A0"/>
    <path d="M0 ${hillY}Q300 ${hillY - 220} 560 ${hillY + 20}T1024 ${hillY}V1024H0Z" fill="hsl(${hue - 60},35%,48%)"/>
    <path d="M0 860Q420 ${hillY + 60} 1024 820V1024H0Z" fill="hsl(${hue - 70},42%,32%)"/>
  </svg>`
  const noise = { type: "gaussian", mean: 128, sigma: 14 } as const

  return sharp(Buffer.from(scene))
    .composite([
      {
        input: {
          create: {
            width: PHOTO_SIZE,
            height: PHOTO_SIZE,
            channels: 3,
            background: "gray",
            noise,
          },
        },
        blend: "overlay",
      },
    ])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
}
