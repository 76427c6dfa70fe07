// These are slow to compile. In a file that reads no data, Typst keeps them from page to page.
#let long-run = regex("[!-~]{24,}|\S{40,}")
#let amount = regex("[0-9][0-9./½]{0,6} [\\p{L}\\p{M}.]{1,14}")
