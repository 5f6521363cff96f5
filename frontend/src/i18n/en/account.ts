export const signIn = {
  tagline: "The household's money in one place",
  remainingTitle: 'What is left this month?',
  remainingText: 'Follow income and spending, even offline.',
  paymentsTitle: 'Which payment is next?',
  paymentsText: 'Never miss rent, a bill or an instalment.',
  wealthTitle: 'What do we own?',
  wealthText: 'See home, land, gold and currency in one total.',
  withEmail: 'Continue with e-mail',
  storage:
    'Your records are kept on this device and backed up to your account. No other user can see your personal records.',
  emailTitle: 'Enter your address',
  emailText: 'We will send you a code. No password is needed.',
  email: 'E-mail',
  sendCode: 'Send code',
  codeTitle: 'Enter the code',
  codeText: 'We sent an 8-digit code to {{email}}',
  code: 'Verification code',
  enter: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code has been sent.',
  changeEmail: 'Change the address',
  causes: {
    expired: 'Your session has ended. Sign in again.',
    wrongPins: 'The PIN was wrong 5 times. Sign in again; your records are safe.',
    forgotPin: 'Sign in to set a new PIN. Your records are safe.',
    deleted: 'Your account and data have been deleted.',
  },
};

export const session = {
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText: 'Your records are kept. You get no reminders until you sign in again.',
  failedTitle: 'Your records could not be opened',
  failedText: 'Nothing has been deleted. Check that the device has free space and try again.',
  inheritedTitle: 'This device holds earlier records',
  inheritedText:
    'They belong to an earlier account with the same address. You can move the personal ones to your new account.',
  keep: 'Keep the records',
  startEmpty: 'Start empty',
  eraseTitle: 'Delete the earlier records?',
};

export const lock = {
  title: 'App lock',
  choosePin: 'Choose a 6-digit PIN',
  repeatPin: 'Enter the PIN again',
  mismatch: 'The two PINs differ. Choose it again.',
  enterPin: 'Enter your PIN',
  wrongPin_one: 'Wrong PIN. You have {{count}} try left.',
  wrongPin_other: 'Wrong PIN. You have {{count}} tries left.',
  digitsEntered_one: '{{count}} digit entered',
  digitsEntered_other: '{{count}} digits entered',
  erase: 'Delete the last digit',
  forgotPin: 'I forgot my PIN',
  changePin: 'Change the PIN',
  pinSaved: 'The PIN has been saved.',
  biometrics: {
    face: 'Face recognition',
    fingerprint: 'Fingerprint',
  },
  noBiometrics: 'This device has no face or fingerprint enrolled. You will unlock with the PIN.',
  prompt: 'Unlock Evcek',
  usePin: 'Use PIN',
  biometricsFailed: 'You could not be verified. Use your PIN.',
};

export const settings = {
  displayName: 'Display name',
  noName: 'Not set',
  nameHint: 'Household members see this name on what you add.',
  language: 'Language',
  languages: {
    tr: 'Türkçe',
    en: 'English',
  },
  privacy: 'Privacy and security',
  hideOnOpen: 'Hidden each time the app opens.',
  account: 'Account',
  export: 'Export data',
  signOutOthers: 'Sign out other devices',
  signOutOthersTitle: 'Sign out other devices?',
  signOutOthersText: 'Every device but this one will have to sign in again.',
  signOutOthersConfirm: 'Sign them out',
  signedOutOthers: 'Other devices have been signed out.',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account and all your data?',
  deleteInHousehold:
    "The transactions you added to the household and the holdings you shared go too; payments of others' templates and reminders stay. You cannot undo this.",
};

export const premium = {
  title: 'Evcek Premium',
  upgrade: 'Go Premium',
  subscription: 'Subscription',
  restore: 'Restore purchases',
  nothingToRestore: 'No subscription was found to restore.',
  active: 'Premium is active.',
  freePlan: 'You are on the free plan.',
  renewal:
    'The subscription renews at the end of each term. You can cancel at any time in your store account.',
  terms: {
    month: 'Monthly',
    year: 'Yearly',
  },
  benefits: {
    household: 'One subscription and a shared budget for the household',
    templates: 'Unlimited templates',
    assistant: 'Unlimited questions to the assistant',
    noAds: 'No ads',
  },
  ad: 'Ad',
  adText: 'Budget as a family with Premium.',
};
