import {PRESCRIPTION_STYLES} from './prescriptionStyles';

/** A Mustache template. Double braces escape their value; chartSvg, which holds no user text, is the only raw one. */
export const PRESCRIPTION_TEMPLATE = `<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <title>{{labels.title}} {{caseNumber}}</title>
  <style>
    ${PRESCRIPTION_STYLES}
    @page { @bottom-right {content: '#{{caseNumber}} · ' counter(page) '/' counter(pages); font-size: 8pt} }
  </style>
</head>
<body>
  <header class="row">
    <div class="grow">
      <h1>{{labels.title}}</h1>
      <p class="display">{{patientName}}</p>
      <p class="muted">{{patientDetails}}</p>
    </div>
    <div class="reference">
      <p class="status muted">{{status}}</p>
      <p class="display">{{caseTitle}}</p>
    </div>
  </header>

  <section class="row">
    {{#parties}}
    <div class="grow">
      <h2>{{heading}}</h2>
      <h3>{{name}}</h3>
      {{#details}}<p class="multiline">{{.}}</p>{{/details}}
    </div>
    {{/parties}}
  </section>

  <section>
    <dl class="row facts">{{#facts}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/facts}}</dl>
  </section>

  <section class="chart">
    <h2>{{chartTitle}}</h2>
    {{{chartSvg}}}
  </section>

  <section>
    <h2>{{labels.restorations}}</h2>
    {{#lines}}
    <div class="entry">
      <div class="row">
        <div class="grow">
          <h3>{{itemName}}</h3>
          <p>{{summary}}</p>
          <p class="muted">{{teethInWords}}</p>
        </div>
        <dl class="shade"><dt>{{labels.shade}}</dt><dd>{{shade}}</dd></dl>
      </div>
      <dl class="details">
        {{#details}}<div class="{{field}}"><dt>{{label}}</dt><dd class="multiline">{{value}}</dd></div>{{/details}}
      </dl>
    </div>
    {{/lines}}
  </section>

  {{#amendments.length}}
  <section>
    <h2>{{labels.amendments}}</h2>
    {{#amendments}}
    <div class="entry">
      <p>{{restoration}}</p>
      {{#changes}}<p><strong>{{.}}</strong></p>{{/changes}}
      <p class="muted">{{attribution}}</p>
    </div>
    {{/amendments}}
  </section>
  {{/amendments.length}}

  {{#notes}}
  <section>
    <h2>{{labels.notes}}</h2>
    <p class="multiline">{{notes}}</p>
  </section>
  {{/notes}}

  <section class="row enclosures">
    {{#enclosures}}<div><h2>{{label}}</h2><p>{{value}}</p></div>{{/enclosures}}
  </section>

  <footer class="row">
    <div class="grow">
      <h2>{{labels.sentBy}}</h2>
      <p><strong>{{dentistName}}</strong></p>
      <p class="muted">{{sentAt}}</p>
    </div>
    <p class="grow blank muted">{{labels.signature}}</p>
    <p class="date blank muted">{{labels.signatureDate}}</p>
  </footer>
</body>
</html>`;
