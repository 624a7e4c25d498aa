// Swatches are illustrative, and the same in light and dark mode.
const SHADE_COLORS = new Map(
  Object.entries({
    A1: '#F1E6CF',
    A2: '#ECDCBC',
    A3: '#E6D2AC',
    'A3.5': '#DFC69A',
    A4: '#D3B78B',
    B1: '#F2EAD7',
    B2: '#EDE0C0',
    B3: '#E4CFA0',
    B4: '#DFC795',
    C1: '#E3DAC5',
    C2: '#D9CBAD',
    C3: '#D1C1A1',
    C4: '#C2AD89',
    D2: '#E1D4BE',
    D3: '#DBC9AB',
    D4: '#D8C8A1',
    // Measured 3D-Master colours, with 26 added to each channel to match the lightness of the classical swatches.
    '1M1': '#F3E8D2',
    '1M2': '#F9EAC8',
    '2L1.5': '#EBDCBB',
    '2L2.5': '#F1DDB2',
    '2M1': '#E7D9C1',
    '2M2': '#EDDBB8',
    '2M3': '#F1DCAF',
    '2R1.5': '#E9D8BC',
    '2R2.5': '#F3DCB4',
    '3L1.5': '#DECBA9',
    '3L2.5': '#E5CDA0',
    '3M1': '#DDCCB2',
    '3M2': '#E4CFAA',
    '3M3': '#EACF9F',
    '3R1.5': '#E0CBAE',
    '3R2.5': '#E6CBA0',
    '4L1.5': '#D7C09C',
    '4L2.5': '#DBBF8F',
    '4M1': '#D2BEA2',
    '4M2': '#DCC29B',
    '4M3': '#DFBF8C',
    '4R1.5': '#DAC09F',
    '4R2.5': '#DDBE94',
    '5M1': '#CAB294',
    '5M2': '#D2B389',
    '5M3': '#D9B47E',
  }),
);

export const SWATCH_COLORS = {outline: 'rgba(96, 74, 36, 0.28)', highlight: 'rgba(255, 255, 255, 0.6)'};

/** Returns undefined for a shade that has a code only: bleach, stump and other guides. */
export function getShadeColor(shade) {
  return SHADE_COLORS.get(shade);
}
