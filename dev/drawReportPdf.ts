export type PrintedReport = {
  centre: string;
  patient: string;
  title: string;
  /** Each row is a finding, its value and its reference range. */
  rows: string[][];
  summary: string;
};

const COLUMNS = [56, 250, 410];

const text = (x: number, y: number, size: number, words: string, font = 'Plain') =>
  `BT /${font} ${size} Tf ${x} ${y} Td <${Buffer.from(words, 'latin1').toString('hex')}> Tj ET`;

const drawPage = ({centre, patient, title, rows, summary}: PrintedReport) => {
  const foot = 620 - rows.length * 26;
  return [
    '0.07 0.33 0.42 rg 0 752 595 90 re f 1 g',
    text(56, 788, 22, centre, 'Bold'),
    '0.1 g 0.8 G',
    text(56, 716, 12, patient),
    text(56, 668, 16, title, 'Bold'),
    ...rows.flatMap((row, line) => [
      ...row.map((cell, column) => text(COLUMNS[column] ?? 0, 630 - line * 26, 11, cell)),
      `56 ${621 - line * 26} m 539 ${621 - line * 26} l S`,
    ]),
    text(56, foot - 14, 12, 'Impression', 'Bold'),
    text(56, foot - 34, 11, summary),
    text(56, 56, 9, 'Sample data. This is not a real report.'),
  ].join('\n');
};

/** A one-page report in the fonts that every PDF reader has, which is why it needs no typesetter. */
export const drawReportPdf = (report: PrintedReport) => {
  const page = drawPage(report);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /Plain 5 0 R /Bold 6 0 R >> >> >>',
    `<< /Length ${page.length} >>\nstream\n${page}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold /Encoding /WinAnsiEncoding >>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
};
