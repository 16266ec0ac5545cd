@page {
  size: A4 landscape;
  margin: 12mm;
}
body {
  max-width: 273mm;
  margin: 0 auto;
  padding: 4mm;
  color: #27272a;
  font:
    11pt/1.4 system-ui,
    sans-serif;
}
h1 {
  color: #5865b5;
}
small,
.card-id {
  color: #5f5f6b;
  font-size: 8pt;
  font-weight: normal;
}
nav {
  columns: 3;
  font-size: 9pt;
}
nav ol {
  margin: 0;
}
nav a {
  color: inherit;
  text-decoration: none;
}
section {
  break-before: page;
}
table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
tr {
  break-inside: avoid;
}
th,
td {
  padding: 1.5mm 2.5mm;
  border: 1px solid #d4d4d8;
  text-align: left;
}
th:first-child {
  width: 26mm;
}
th:last-child {
  width: 28%;
}
img {
  display: block;
  width: 26mm;
  height: 26mm;
  border-radius: 2mm;
  background: #fff8ec;
  print-color-adjust: exact;
}
.question {
  background: #f2f6f2;
  font-weight: 600;
  break-after: avoid;
}
