.drop-zone {
  display: contents;
}

.document-surface {
  flex: 1 1 0;
  min-height: 0;
  overflow: auto;
  scrollbar-gutter: stable;
}

.refreshable {
  position: relative;
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

/* Keeps the browser's own pull from reloading the page. */
html:has(.refreshable),
body:has(.refreshable) {
  overscroll-behavior-y: none;
}

.refresh-button {
  position: absolute;
  bottom: 16px;
  left: 12px;
  opacity: 0;
}

.refresh-button:has(:focus-visible) {
  opacity: 1;
}

@media (hover: hover) {
  .refreshable:hover > .refresh-button {
    opacity: 1;
  }
}

@media (pointer: coarse) {
  .refresh-button:not(:focus-within) {
    clip-path: inset(50%);
  }
}
