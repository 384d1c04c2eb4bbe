const PAGE_CONTENT = [
  'BT /F1 12 Tf 18 TL 56 780 Td',
  '(Placeholder from the development preview.) Tj',
  "(A phone renders the report here. A browser shows it in its print dialog.) '",
  'ET',
].join('\n');

const OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R >>',
  '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
  '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
  `<< /Length ${PAGE_CONTENT.length} >>\nstream\n${PAGE_CONTENT}\nendstream`,
  '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
];

/** Returns a valid one-page PDF that says that it is a placeholder. */
export function createPlaceholderPdf(): Uint8Array {
  let body = '%PDF-1.4\n';
  let xref = `xref\n0 ${OBJECTS.length + 1}\n0000000000 65535 f \n`;
  OBJECTS.forEach((object, index) => {
    xref += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${OBJECTS.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return new TextEncoder().encode(body + xref + trailer);
}
