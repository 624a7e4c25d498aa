export const home = {
  tab: 'Inicio',
};
