import { LANGUAGES } from "@/domain/languages"
import { getSuggestedIds } from "@/test/symbols"

/** Each value lists one word in the order of LANGUAGES. */
const WORDS_BY_SYMBOL_ID = {
  "check-mark-button": "yes|ja|sí|oui|sì|tak|sim",
  "cross-mark": "no|nein|no|non|no|nie|não",
  help: "help|Hilfe|ayuda|aide|aiuto|pomoc|ajuda",
  more: "more|mehr|más|encore|ancora|więcej|mais",
  stop: "stop|Stopp|parar|stop|basta|stop|parar",
  go: "go|gehen|ir|aller|andare|iść|ir",
  want: "want|wollen|querer|vouloir|volere|chcieć|querer",
  finished: "finished|fertig|terminado|fini|finito|koniec|acabou",
  toilet: "toilet|Toilette|baño|toilettes|bagno|toaleta|banheiro",
  "face-with-head-bandage": "pain|Schmerz|dolor|douleur|dolore|ból|dor",
  "smiling-face-with-smiling-eyes":
    "happy|glücklich|feliz|content|felice|szczęśliwa|feliz",
  "crying-face": "sad|traurig|triste|triste|triste|smutna|triste",
  woman: "mum|Mama|mamá|maman|mamma|mama|mãe",
  man: "dad|Papa|papá|papa|papà|tata|pai",
  eat: "eat|essen|comer|manger|mangiare|jeść|comer",
  drink: "drink|trinken|beber|boire|bere|pić|beber",
  water: "water|Wasser|agua|eau|acqua|woda|água",
  i: "I|ich|yo|je|io|ja|eu",
  you: "you|du|tú|tu|tu|ty|você",
  "thumbs-up": "like|mögen|me gusta|j’aime|mi piace|lubię|gostar",
  "folded-hands":
    "please|bitte|por favor|s'il te plaît|per favore|proszę|por favor",
  "thank-you": "thank you|danke|gracias|merci|grazie|dziękuję|obrigada",
  "waving-hand": "hello|hallo|hola|bonjour|ciao|cześć|olá",
  sorry: "sorry|Entschuldigung|lo siento|désolée|scusa|przepraszam|desculpa",
  house: "home|zu Hause|casa|maison|casa|dom|casa",
  school: "school|Schule|escuela|école|scuola|szkoła|escola",
  "yawning-face": "tired|müde|cansada|fatiguée|stanco|zmęczona|cansada",
  again: "again|nochmal|otra vez|encore une fois|di nuovo|jeszcze raz|de novo",
  wait: "wait|warten|esperar|attendre|aspettare|czekać|esperar",
  play: "play|spielen|jugar|jouer|giocare|bawić się|brincar",
  "sleeping-face": "sleep|schlafen|dormir|dormir|dormire|spać|dormir",
  "hot-face": "hot|heiß|calor|chaud|caldo|gorąco|quente",
  "cold-face": "cold|kalt|frío|froid|freddo|zimno|frio",
  friend: "friend|Freund|amigo|ami|amico|przyjaciel|amigo",
  "woman-teacher":
    "teacher|Lehrerin|maestra|maîtresse|maestra|nauczycielka|professora",
  "health-worker": "doctor|Arzt|médico|médecin|dottore|lekarz|médico",
}

const cases = Object.entries(WORDS_BY_SYMBOL_ID).flatMap(
  ([expectedId, words]) =>
    words.split("|").map((word, index) => [LANGUAGES[index], word, expectedId]),
)

test.each(cases)(
  "%s: %j suggests %s first",
  async (language, word, expectedId) => {
    const [firstId] = await getSuggestedIds(word, language)

    expect(firstId).toBe(expectedId)
  },
)
