/*
 * On a phone, a screen below another keeps its layout. In a browser the stack sets `display: none`,
 * so FlashList measures every row as 0 high and renders the whole list.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
