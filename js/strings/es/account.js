export const account = {
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  email: 'Correo electrónico',
  password: 'Contraseña',
};
