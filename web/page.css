html,
body,
#root {
  height: 100%;
  margin: 0;
  /* Keeps the browser's own pull from reloading the page. */
  overscroll-behavior-y: none;
}

body {
  overflow: hidden;
  background: #f7f6fb;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Shown while the scripts come over a slow line. */
#root:empty::before {
  content: '';
  width: 28px;
  height: 28px;
  margin: auto;
  border: 4px solid #e8e7f2;
  border-top-color: #1068b5;
  border-radius: 50%;
  opacity: 0;
  animation: loading 0.75s linear 1s infinite;
}

@keyframes loading {
  from {
    opacity: 1;
  }
  to {
    opacity: 1;
    transform: rotate(1turn);
  }
}

@media (prefers-reduced-motion: reduce) {
  :not([role='progressbar'] *) {
    transition-duration: 0s !important;
    animation-duration: 0s !important;
  }
}

* {
  scrollbar-width: thin;
  scrollbar-color: #c7c6d9 transparent;
}

/* As on a phone, an icon keeps its size and a long word breaks at its container's edge. */
svg {
  flex-shrink: 0;
}

:where([dir='auto']) {
  max-width: 100%;
}

@media (hover: hover) {
  :where(button, [role='radio'], [role='switch'], [role='checkbox']):where(
    :hover:not([aria-disabled='true'])
  ) {
    box-shadow: inset 0 0 0 200px rgb(29 26 73 / 3%);
  }
}

/* Drawn inside the control, where no card can clip it. Dark with a white line shows on any background. */
:focus-visible {
  outline: 2px solid #1d1a49;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff;
}

/* A field shows its focus with its own border, and a title is no control. */
h1:focus-visible,
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}

/* While Alt is held, a control shows the key that works it. */
[data-key]::after {
  content: attr(data-key);
  position: absolute;
  top: 2px;
  right: 12px;
  padding: 1px 6px;
  border-radius: 6px;
  background: #1d1a49;
  color: #fff;
  font:
    600 12px system-ui,
    sans-serif;
  pointer-events: none;
}
