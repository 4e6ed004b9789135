import { StyleSheet } from "react-native"

export const pictureStyles = StyleSheet.create({
  photo: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
  symbol: {
    position: "absolute",
    top: "12%",
    right: "12%",
    bottom: "12%",
    left: "12%",
  },
})
