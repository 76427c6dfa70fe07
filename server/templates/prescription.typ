// Every value arrives as JSON text, so nothing that a user typed is read as markup.
#let data = json(bytes(sys.inputs.content))

#let ink = rgb("#1D1A49")
#let secondary = rgb("#67648E")
#let accent = rgb("#1068B5")
#let danger = rgb("#D00909")
#let rule = 0.5pt + rgb("#C7C6D9")

// Each field is its own block: beside right-to-left text, a number would be parted from its unit.
#let field(value, ..style) = if value != "" {
  // A long unbroken run would otherwise leave the page.
  show regex("[!-~]{18,}|\S{40,}"): run => run.text.clusters().join(box())
  block(spacing: 6pt, text(..style, value))
}
#let quiet = field.with(size: 8.5pt, fill: secondary)
#let labelled(label, value, ..style) = {
  quiet(label)
  field(value, ..style)
}
// Each step of a taper starts a line, and a figure stays on the line of the word after it.
#let with-translation(lines) = {
  show regex(", (then|फिर) "): step => [,#linebreak()#step.text.slice(2)]
  show regex("[0-9][0-9./½]{0,6} [\\p{L}\\p{M}.]{1,14}"): box
  lines.map(field).join()
}

#set document(title: "Prescription " + data.patient.code, date: none)
#set text(font: data.fonts, fallback: false, size: 10pt, fill: ink)
#set par(leading: 0.75em)
#set page(
  paper: "a4",
  margin: (x: 18mm, top: 18mm, bottom: 28mm),
  foreground: if data.isCancelled {
    rotate(-30deg, text(72pt, weight: "bold", fill: danger.transparentize(82%))[CANCELLED])
  },
  footer: context grid(
    columns: (auto, 1fr, auto, auto),
    column-gutter: 12pt,
    quiet(data.patient.code),
    quiet(data.patient.name),
    quiet(data.date),
    quiet[Page #counter(page).display("1 of 1", both: true)],
  ),
)

#grid(
  columns: (1fr, 1fr),
  column-gutter: 16pt,
  {
    field(data.clinic.name, size: 16pt, weight: "bold", fill: accent)
    v(3pt)
    data.clinic.lines.map(quiet).join()
  },
  align(right, {
    field(data.prescriber.name, size: 12pt, weight: "bold")
    v(3pt)
    data.prescriber.lines.map(quiet).join()
  }),
)
#line(length: 100%, stroke: 1.2pt + accent)

#let facts = (
  ("Code", data.patient.code),
  ("Age", data.patient.age),
  ("Weight", data.patient.weight),
  ("Sex", data.patient.sex),
  ("Date", data.date),
).filter(((_, value)) => value != "")

#block(fill: rgb("#F7F6FB"), radius: 8pt, inset: 12pt, grid(
  columns: (1fr,) + (auto,) * facts.len(),
  column-gutter: 22pt,
  row-gutter: 12pt,
  labelled("Patient", data.patient.name, weight: "bold"),
  ..facts.map(fact => labelled(..fact)),
  ..if data.patient.address != "" {
    (grid.cell(colspan: facts.len() + 1, labelled("Address", data.patient.address)),)
  },
  grid.cell(colspan: facts.len() + 1, labelled(
    "Allergies",
    data.patient.allergies,
    ..if data.patient.hasAllergies { (fill: danger, weight: "bold") },
  )),
))

#if data.corrections.len() > 0 {
  block(width: 100%, stroke: 1pt + danger, radius: 8pt, inset: 12pt, {
    field("Since this was signed", weight: "bold", fill: danger)
    data.corrections.map(field).join()
  })
}

#text(16pt, weight: "bold", fill: accent)[Rx]
#v(-8pt)

#let item-row(index, item) = (
  table.hline(stroke: rule),
  // One cell that cannot break keeps a medicine on the same page as its directions.
  table.cell(breakable: false, field(str(index + 1), fill: secondary)),
  {
    field(item.name, weight: "bold")
    quiet(item.genericName)
  },
  {
    with-translation(item.directions)
    item.asTyped.map(field).join()
    if item.isNotSupplied { field("Not supplied by the pharmacy", fill: danger) }
  },
  with-translation(item.quantity),
)

#table(
  columns: (auto, 3.4fr, 5.8fr, 1.6fr),
  stroke: none,
  inset: (x: 5pt, y: 8pt),
  table.header(..("", "Medicine", "Directions", "Quantity").map(quiet)),
  ..data.items.enumerate().map(((index, item)) => item-row(index, item)).flatten(),
  table.hline(stroke: rule),
)

#block(breakable: false, above: 18pt, {
  grid(
    columns: (1fr, 62mm),
    column-gutter: 24pt,
    stack(spacing: 12pt, ..data.closing.map(((label, value)) => labelled(label, value))),
    align(center, {
      v(20mm)
      line(length: 100%, stroke: 0.6pt + ink)
      quiet("Signature")
      field(data.prescriber.name)
    }),
  )
  if data.hasCodes {
    v(12pt)
    quiet("A code such as [U+4E2D] stands for a character that this page cannot draw. The app shows the full text.")
  }
})
