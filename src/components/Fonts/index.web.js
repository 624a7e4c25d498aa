export const FONT_FAMILY = 'Inter, system-ui, sans-serif';
