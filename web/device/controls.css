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
