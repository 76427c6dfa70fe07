// Draws a `Layout` from contract/rules/paper/layout. It arrives as JSON, so nothing that a
// user typed is read as markup.
#import "patterns.typ": amount, long-run

#let data = json("layout.json")
#let unit = data.scale * 1pt

#let inks = (
  ink: rgb("#1D1A49"),
  secondary: rgb("#67648E"),
  accent: rgb("#1068B5"),
  danger: rgb("#D00909"),
  pale: rgb("#C7C6D9"),
)
#let sides = (left: left, center: center, right: right, top: top, middle: horizon, bottom: bottom)

#let words(piece) = text(
  size: piece.size * unit,
  fill: inks.at(piece.ink),
  weight: if piece.isBold { "bold" } else { "regular" },
  if piece.text.len() < 24 { piece.text } else {
    // A long unbroken run would leave the page, and a figure stays on the line of its unit.
    show long-run: run => run.text.clusters().join(box())
    show amount: box
    piece.text
  },
)

// Each text has its own box: beside right-to-left text, a number would be parted from its unit.
#let inline(piece) = if piece.type == "text" { words(piece) } else {
  piece.pieces.map(each => box(inline(each))).join(h(piece.gap * unit, weak: true))
}

#let lines(size, body) = block(width: 100%, inset: (bottom: 0.35 * size * unit), {
  set text(size: size * unit)
  body
})

#let draw(piece) = if piece.type == "text" {
  lines(piece.size, align(sides.at(piece.align), words(piece)))
} else if piece.type == "flow" {
  lines(8, inline(piece))
} else if piece.type == "stack" {
  stack(spacing: piece.gap * unit, ..piece.pieces.map(draw))
} else if piece.type == "row" {
  grid(
    columns: piece.cells.map(cell => if cell.width == none { 1fr } else { cell.width * unit }),
    column-gutter: piece.gap * unit,
    align: sides.at(piece.align),
    ..piece.cells.map(cell => draw(cell.piece)),
  )
} else if piece.type == "frame" {
  let stroke = piece.weight * unit + inks.at(piece.ink)
  block(width: 100%, stroke: stroke, inset: piece.padding * unit, draw(piece.piece))
} else if piece.type == "rule" {
  line(length: 100%, stroke: piece.weight * unit + inks.at(piece.ink))
} else if piece.type == "picture" {
  block(width: 100%, height: piece.height * unit, if piece.id != none {
    image(piece.id + ".jpg", width: 100%, height: 100%, fit: "contain")
  })
} else if piece.type == "icon" {
  let svg = (
    "<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke-width='2'",
    " stroke-linecap='round' stroke='" + inks.ink.to-hex() + "'><path d='" + piece.path + "'/></svg>",
  )
  align(center, image(bytes(svg.join()), format: "svg", width: piece.size * unit))
}

#let quiet = text.with(size: 7 * unit, fill: inks.secondary)

#set document(title: data.title, date: none)
#set text(font: data.fonts, fallback: false, top-edge: 1em, overhang: false)
#set par(leading: 0.35em, spacing: 0pt)
#set page(
  width: data.width * unit,
  height: if data.height == none { auto } else { data.height * unit },
  margin: data.margins.pairs().map(((side, size)) => (side, size * unit)).to-dict(),
  foreground: if data.watermark != none {
    let fill = inks.danger.transparentize(80%)
    rotate(-30deg, text(data.width / 8 * unit, weight: "bold", fill: fill, data.watermark))
  },
  footer-descent: 4 * unit,
  footer: if data.footer != none {
    let number = quiet[Page #context counter(page).display("1 of 1", both: true)]
    grid(columns: (1fr, 50 * unit), draw(data.footer), align(right, number))
  },
)

#for part in data.parts {
  block(
    above: part.gapAbove * unit,
    breakable: part.canSplit,
    sticky: part.staysWithNext,
    draw(part.piece),
  )
}

#if data.hasCodes {
  let note = "A code such as [U+4E2D] stands for a character that this page cannot draw. The app shows the full text."
  block(above: 6 * unit, quiet(note))
}
