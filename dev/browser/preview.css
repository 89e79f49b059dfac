/* Makes the browser's inputs and scroll views behave like a phone's. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
