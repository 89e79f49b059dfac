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

/*
 * A covered screen keeps its layout on a phone. In the browser React Navigation gives it
 * `display: none`, where FlashList measures every row as 0 high and so renders them all.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A sheet that waits below the screen cannot take the focus. */
[role="dialog"][aria-modal="false"] {
  visibility: hidden;
}

/* Both stay visible during their transition. */
@media (prefers-reduced-motion: no-preference) {
  [aria-hidden="true"][style*="display: none"],
  [role="dialog"][aria-modal="false"] {
    transition: visibility 0s 0.2s;
  }
}
