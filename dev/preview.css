/* A phone does not adjust the scroll offset when content above it changes size. */
* {
  overflow-anchor: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A touch on a handle must start a drag, not a scroll. */
[data-testid="drag-handle"] {
  touch-action: none !important;
  cursor: grab !important;
}
