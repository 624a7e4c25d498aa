export const account = {
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  email: 'E-mail',
  password: 'Mot de passe',
};
