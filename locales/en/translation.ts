import backup from "./backup.json"
import board from "./board.json"
import common from "./common.json"
import edit from "./edit.json"
import forms from "./forms.json"
import print from "./print.json"
import recording from "./recording.json"
import settings from "./settings.json"
import storage from "./storage.json"
import symbols from "./symbols.json"

export default {
  common,
  board,
  edit,
  forms,
  settings,
  recording,
  symbols,
  backup,
  print,
  storage,
}
