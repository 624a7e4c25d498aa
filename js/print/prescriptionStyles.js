import {lightColors} from '../theme/colors';

const {primary, onSurface, onSurfaceVariant, fieldOutline} = lightColors;

// Print dialogs omit backgrounds by default, so only borders and type carry the structure.
export const PRESCRIPTION_STYLES = `
@page {margin: 36pt}
* {box-sizing: border-box; margin: 0}
html {color: ${onSurface}; font: 9.5pt/1.35 -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif}
body {overflow-wrap: anywhere; -webkit-text-size-adjust: 100%}
h1 {color: ${primary}; font-size: 11pt}
h2, dt {color: ${onSurfaceVariant}; font-size: 8pt; font-weight: 400}
h2 {margin-bottom: 3pt; font-weight: 700; letter-spacing: 0.4pt; text-transform: uppercase; break-after: avoid}
h3 {font-size: 11pt}
section {margin-top: 12pt}
.row {display: flex; gap: 16pt}
.grow {flex: 1}
.muted {color: ${onSurfaceVariant}}
.multiline {white-space: pre-wrap}
.display {font-size: 20pt; font-weight: 700; line-height: 1.2}

header {padding-bottom: 8pt; border-bottom: 2pt solid ${primary}; align-items: flex-start}
.reference {text-align: right; white-space: nowrap}
.reference .status {font-size: 11pt}
.facts, .enclosures {flex-wrap: wrap; gap: 6pt 28pt; break-inside: avoid}
.facts {padding: 7pt 10pt; border: 0.75pt solid ${fieldOutline}; border-radius: 6pt}
.facts dd {font-size: 11pt; font-weight: 700}

.chart {float: right; width: 190pt; margin-left: 18pt; text-align: center}
.chart svg {display: block; width: 100%}
.entry {display: flow-root; padding: 6pt 0; border-top: 0.75pt solid ${fieldOutline}; break-inside: avoid}
.shade {max-width: 40%; text-align: right}
.shade dd {font-size: 14pt; font-weight: 700; line-height: 1.1}
.details {display: grid; grid-template-columns: repeat(auto-fill, minmax(90pt, 1fr)); gap: 3pt 10pt; margin-top: 4pt}
.details .materialDetail {grid-column: 1 / -1; order: 1}

footer {clear: both; padding-top: 22pt; break-inside: avoid}
.blank {margin-top: 14pt; padding-top: 2pt; border-top: 0.75pt solid ${onSurface}; font-size: 8pt}
.date {width: 90pt}
`;
