export const home = {
  tab: 'Home',
};
