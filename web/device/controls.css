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

.panel-handle {
  touch-action: none;
  user-select: none;
}

.scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* Laid out, so that showing it needs only a paint. */
.scene.preloaded {
  visibility: hidden;
}

/* It keeps its styles and layout for the way back. */
.scene.covered {
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .scene.covered {
    display: none;
  }
}
