export const auth = {
  signInTitle: 'Prijava u Peron',
  signIn: 'Prijavi se',
  email: 'E-pošta',
  password: 'Lozinka',
};
