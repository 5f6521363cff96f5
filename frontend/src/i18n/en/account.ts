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
    unauthorised: 'Your session has ended. Sign in again.',
    sessionLapsed:
      'Your session ended after a long time without use. Sign in again; your records are safe.',
    accountDeleted: 'Your account was deleted, so the records on this device have been erased too.',
    reinstalled: 'Evcek was installed again on this device. Sign in to download your records.',
    wrongPins: 'The PIN was wrong 5 times. Sign in again; your records are safe.',
    forgotPin: 'Sign in to set a new PIN. Your records are safe.',
    deleted: 'Your account and data have been deleted.',
  },
};

export const session = {
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText: 'Your records are kept. You get no reminders until you sign in again.',
  unsent_one:
    '{{count}} record has not been sent, and is only on this device. It will be sent when you sign in here again.',
  unsent_other:
    '{{count}} records have not been sent, and are only on this device. They will be sent when you sign in here again.',
  erasedTitle: 'The earlier records were erased',
  erasedText:
    'The earlier account with this address was deleted, so its records on this device have been erased too.',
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
  enterCurrentPin: 'Enter your current PIN',
  turnOff: 'Turn the lock off',
  wrongPin_one: 'Wrong PIN. You have {{count}} try left.',
  wrongPin_other: 'Wrong PIN. You have {{count}} tries left.',
  digitsEntered_one: '{{count}} digit entered',
  digitsEntered_other: '{{count}} digits entered',
  erase: 'Delete the last digit',
  forgotPin: 'I forgot my PIN',
  forgotTitle: 'Sign out to set a new PIN?',
  forgotText:
    'To get back in you need a connection and the code that we e-mail you. Your records are kept.',
  forgotOffline: 'You are offline. You will not be able to open the app until you reconnect.',
  changePin: 'Change the PIN',
  pinSaved: 'The PIN has been saved.',
  biometrics: {
    face: 'Face recognition',
    fingerprint: 'Fingerprint',
  },
  noBiometrics:
    'This device has no fingerprint or secure face unlock enrolled. You will unlock with the PIN.',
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
  hideAtStart: 'Hide amounts at start',
  hideAtStartText: 'The eye shows or hides them at any time.',
  account: 'Account',
  export: 'Export data',
  signOutOthers: 'Sign out other devices',
  signOutOthersTitle: 'Sign out other devices?',
  signOutOthersText: 'Every device but this one will have to sign in again.',
  signOutOthersConfirm: 'Sign them out',
  signedOutOthers: 'Other devices have been signed out.',
  deleteAccount: 'Delete account',
};

export const deletion = {
  question: 'Delete your account and all your data?',
  working: 'Deleting your account',
  stalled:
    'The server has not answered yet, and we are still trying. If you stop waiting, your account may not be deleted.',
  stop: 'Stop waiting',
  pageTitle: 'Delete your Evcek account',
  pageText: 'You do not need the app. Verify your address with a code, then confirm.',
  effects: {
    erased: {
      title: 'What is deleted?',
      text: 'Your e-mail address, your name and all your personal records are deleted for good.',
    },
    household: {
      title: 'What about the household?',
      text: 'The transactions you added to the household and the holdings you shared go too. Shared bills and their payments, budgets and goals stay.',
    },
    subscription: {
      title: 'What about a subscription?',
      text: 'If you have a subscription, cancel it separately in your store account.',
    },
  },
  next: 'Continue',
  doneText: 'Devices that are signed in will erase their copy when they next connect.',
};

export const premium = {
  title: 'Evcek Premium',
  upgrade: 'Go Premium',
  subscription: 'Subscription',
  restore: 'Restore purchases',
  nothingToRestore: 'No subscription was found to restore.',
  active: 'Premium is active.',
  unconfirmed: 'Your payment went through. Premium starts by itself once the server is reached.',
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
