html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior-y: none;
  background: #f7f6fb;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
  scrollbar-color: #c7c6d9 transparent;
}

/* Drawn inside the control, where no card can clip it, and in ink, which shows on every ground. */
:focus-visible {
  outline: 2px solid #1d1a49;
  outline-offset: -2px;
}

/* A field shows its focus with its own border. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
