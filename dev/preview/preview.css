/* Removes the browser decorations that a phone does not draw. */
* {
  scrollbar-width: none;
}

:focus {
  outline: none;
}

body {
  background: #120905;
}

/* react-native-web paints the thumb of a switch that is on teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
