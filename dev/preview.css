/* Makes a browser behave as a phone does. */

* {
  overflow-anchor: none;
}

textarea {
  field-sizing: content;
}

[data-testid="drag-handle"] {
  touch-action: none !important;
  cursor: grab !important;
}
