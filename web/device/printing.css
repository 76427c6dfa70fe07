.printout {
  display: none;
}

@page printout {
  margin: 0;
}

@page a4 {
  size: A4;
  margin: 0;
}

@page a5 {
  size: A5;
  margin: 0;
}

@media print {
  .printing,
  .printing body {
    height: auto !important;
    overflow: visible !important;
    background: none !important;
  }

  .printing body > :not(.printout) {
    display: none !important;
  }

  .printout {
    display: block;
    max-width: 100%;
    margin: 0 auto;
    page: printout;
  }

  .printout[data-paper='a4'] {
    page: a4;
  }

  .printout[data-paper='a5'] {
    page: a5;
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
