import { Asset } from "expo-asset"

import samplePhotoSource from "@/dev/assets/sample-photo.jpg"

/** A 1024 px JPEG from scripts/syntheticPhoto.ts. */
export const SAMPLE_PHOTO_URL = Asset.fromModule(samplePhotoSource).uri
