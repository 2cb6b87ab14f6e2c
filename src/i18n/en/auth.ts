export const auth = {
  signInTitle: 'Sign in to Peron',
  signIn: 'Sign in',
  email: 'Email',
  password: 'Password',
};
