// The emulator records {} for a short-circuited operand, and {undefined} for an error or a document not yet read.
function isEvaluated({values = []}) {
  return values.some(({value}) => Object.keys(value).some(type => type !== 'undefined'));
}

function findUnevaluatedNodes(nodes = []) {
  return nodes.flatMap(node => (isEvaluated(node) ? findUnevaluatedNodes(node.children) : [node]));
}

/** Returns "line: source" for each outermost expression that no request evaluated since the rules were loaded. */
export async function fetchUnevaluatedExpressions(coverageUrl) {
  const response = await fetch(coverageUrl);
  const {rules, report} = await response.json();
  if (!report) {
    throw new Error(`coverageUrl ${coverageUrl} returned HTTP ${response.status} without a report`);
  }
  const source = rules.files[0].content;
  return findUnevaluatedNodes(report).map(
    ({sourcePosition: {line, currentOffset, endOffset}}) => `${line}: ${source.slice(currentOffset, endOffset + 1)}`,
  );
}
