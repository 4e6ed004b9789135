import { getLanguageSubtag } from "@/domain/languages"

/** The languages of common speech engines, each by its own name. Hermes has no Intl.DisplayNames. */
const LANGUAGE_NAMES: Record<string, string> = {
  ar: "العربية",
  as: "অসমীয়া",
  bg: "Български",
  bn: "বাংলা",
  bs: "Bosanski",
  ca: "Català",
  cs: "Čeština",
  cy: "Cymraeg",
  da: "Dansk",
  de: "Deutsch",
  el: "Ελληνικά",
  en: "English",
  es: "Español",
  et: "Eesti",
  eu: "Euskara",
  fa: "فارسی",
  fi: "Suomi",
  fil: "Filipino",
  fr: "Français",
  gl: "Galego",
  gu: "ગુજરાતી",
  he: "עברית",
  hi: "हिन्दी",
  hr: "Hrvatski",
  hu: "Magyar",
  id: "Bahasa Indonesia",
  is: "Íslenska",
  it: "Italiano",
  ja: "日本語",
  jv: "Basa Jawa",
  km: "ខ្មែរ",
  kn: "ಕನ್ನಡ",
  ko: "한국어",
  lt: "Lietuvių",
  lv: "Latviešu",
  ml: "മലയാളം",
  mr: "मराठी",
  ms: "Bahasa Melayu",
  nb: "Norsk bokmål",
  ne: "नेपाली",
  nl: "Nederlands",
  pa: "ਪੰਜਾਬੀ",
  pl: "Polski",
  pt: "Português",
  ro: "Română",
  ru: "Русский",
  si: "සිංහල",
  sk: "Slovenčina",
  sl: "Slovenščina",
  sq: "Shqip",
  sr: "Српски",
  su: "Basa Sunda",
  sv: "Svenska",
  sw: "Kiswahili",
  ta: "தமிழ்",
  te: "తెలుగు",
  th: "ไทย",
  tr: "Türkçe",
  uk: "Українська",
  ur: "اردو",
  vi: "Tiếng Việt",
  yue: "粵語",
  zh: "中文",
}

const REGION_SUBTAG = /[-_]([A-Z]{2})\b/

/** Returns "Deutsch" for "de", "Deutsch (AT)" for "de-AT", and the tag of an unknown language. */
export function getLanguageName(languageTag: string): string {
  const name = LANGUAGE_NAMES[getLanguageSubtag(languageTag)]
  if (name === undefined) return languageTag
  const region = REGION_SUBTAG.exec(languageTag)?.[1]
  return region === undefined ? name : `${name} (${region})`
}
