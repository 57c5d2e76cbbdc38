/* Removes browser decorations that a phone does not draw. */
html {
  color-scheme: dark;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
}

input {
  outline: none;
}
