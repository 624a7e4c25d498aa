import {lightToothColors} from '../theme/toothColors';
import {CHART_VIEW_BOX, getChartTeeth} from './chart/chartGeometry';
import {buildBackgroundShapes, buildToothShapes} from './chart/chartShapes';
import {getToothState, includesPrimaryTeeth} from './chart/toothStates';

function renderAttribute([name, value]) {
  return `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`;
}

// Shapes hold no user text, so nothing needs escaping.
function renderShape({tag, text = '', ...attributes}) {
  return `<${tag} ${Object.entries(attributes).map(renderAttribute).join(' ')}>${text}</${tag}>`;
}

/** Renders the chart of lines as SVG markup for print. The page's CSS sets its size and font. */
export function renderChartSvg({lines, notation, strings}) {
  const colors = lightToothColors;
  const hasPrimaryTeeth = includesPrimaryTeeth(lines);
  const shapes = [
    ...buildBackgroundShapes({lines, hasPrimaryTeeth, strings, colors}),
    ...getChartTeeth(hasPrimaryTeeth).flatMap(toothNumber =>
      buildToothShapes({toothNumber, state: getToothState(toothNumber, lines), notation, colors}),
    ),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${CHART_VIEW_BOX}">${shapes.map(renderShape).join('')}</svg>`;
}
