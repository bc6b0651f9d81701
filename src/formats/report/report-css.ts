/** Printers omit backgrounds by default, so only borders and text carry color. */
export const REPORT_CSS = `
@page { margin: 16mm; }
body {
  margin: 0;
  color: #2b2118;
  font: 10pt/1.4 -apple-system, system-ui, Roboto, sans-serif;
  overflow-wrap: anywhere;
}
h1, h2 { font-family: Georgia, 'Noto Serif', serif; line-height: 1.15; }
h1 { margin: 4pt 0 0; font-size: 28pt; }
h2 { margin: 22pt 0 4pt; font-size: 14pt; break-after: avoid; }
header { padding-bottom: 10pt; border-bottom: 3pt solid #f5b323; }
header p { display: flex; justify-content: space-between; margin: 0; color: #9a4312; }
header p, dt, th {
  font-size: 8pt;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
dt, th, small, footer { color: #6b5d4f; }
dl { display: flex; flex-wrap: wrap; gap: 8pt 24pt; margin: 12pt 0; }
dd { margin: 0; }
dd, td { white-space: pre-line; }
aside {
  margin-top: 6pt;
  padding: 8pt 12pt;
  border: 1.5pt solid;
  border-radius: 8pt;
  color: #a32d1e;
  font-weight: 600;
}
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 5pt 8pt 5pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid #94887a; }
td { border-bottom: 0.5pt solid #e9e0d0; }
small, footer { display: block; font-size: 9pt; }
footer { margin-top: 20pt; }
`;
