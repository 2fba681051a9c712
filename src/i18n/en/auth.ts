export const auth = {
  headline: 'Get well.\nClaim it back.',
  tagline: 'Your staff medical benefits',
  language: 'Language',
  username: 'Email or staff number',
  usernameRequired: 'Enter your email or staff number.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  firstTime: 'First time here?',
  setUpAccount: 'Set up your account',
  sessionExpired: 'Your session has expired. Sign in again; your drafts are kept.',
  passwordReset: {
    forgot: {
      title: 'Reset password',
      introduction: 'We’ll email you a link to choose a new password.',
    },
    setup: {
      title: 'Set up your account',
      introduction: 'HR creates your account. We’ll email you a link to choose its password.',
    },
    send: 'Email me a link',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{username}} has an account, a link is on its way. Open it, choose a password, then sign in here.',
    notReceived:
      'Nothing after a few minutes? Look in your spam folder, or ask HR which email address they have for you.',
    backToSignIn: 'Back to sign in',
  },
  unlock: {
    title: 'Pulih is locked',
    message: 'Unlock to see your claims and member card.',
    action: 'Unlock',
    prompt: 'Unlock Pulih',
    usePassword: 'Sign in with password',
  },
};
