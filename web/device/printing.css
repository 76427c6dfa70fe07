.printout {
  display: none;
}

@page printout {
  margin: 0;
}

@media print {
  html:has(.printout),
  body:has(.printout) {
    height: auto !important;
    overflow: visible !important;
    background: none !important;
  }

  body:has(.printout) > :not(.printout) {
    display: none !important;
  }

  .printout {
    display: block;
    max-width: 100%;
    margin: 0 auto;
    page: printout;
  }

  .printout canvas {
    display: block;
    max-width: 100%;
    max-height: 100vh;
    margin: 0 auto;
  }

  .printout canvas + canvas {
    break-before: page;
  }
}
