export const home = {
  tab: 'Accueil',
};
