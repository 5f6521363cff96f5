export const household = {
  createTitle: 'Start your own household',
  whoSeesWhat:
    'Everyone in the household sees its shared transactions, budgets and goals. Only you see your personal records.',
  createNeedsPremium:
    'Creating a household needs Premium. Your subscription covers its members too.',
  create: 'Create household',
  joinTitle: 'Join a household',
  joinHint: "Ask the household's owner for the code.",
  join: 'Join',
  inviteCode: 'Invite code',
  inviteUntil: 'Valid until {{time}}',
  inviteMessage:
    "Let's run our budget together in Evcek. In the app, open More > Household and enter this invite code: {{code}}",
  noInvite: 'There is no valid invite code. A new one works for {{hours}} hours.',
  share: 'Share',
  copied: 'Invite copied to the clipboard.',
  renew: 'Make a new code',
  members: 'Members',
  owner: 'Owner',
  member: 'Member',
  you: 'You',
  formerMember: 'Former member',
  remove: 'Remove',
  removeTitle: 'Remove this member?',
  removeText:
    '{{name}} will no longer see the shared records. The transactions they added stay, and the invite code is replaced.',
  leave: 'Leave',
  leaveTitle: 'Leave the household?',
  leaveText:
    'You keep your personal records. The shared ones, including those you added, stay with the household and are taken off your device.',
  close: 'Close household',
  closeTitle: 'Close the household?',
  closeText: 'Its shared records become your personal ones.',
  whichBudgets: 'These budgets have both a shared and a personal limit. Choose which stays.',
  budgetClash: '{{category}}, {{month}}: shared {{shared}}, personal {{personal}}',
  moreClashes_one: 'There is {{count}} more like these.',
  moreClashes_other: 'There are {{count}} more like these.',
  closeKeeping: {
    household: 'Close, keeping the shared limits',
    personal: 'Close, keeping the personal limits',
  },
  onHold:
    'The server was restored from a backup. Your shared records are waiting on this device. Rejoin with a new invite code to sync them.',
  savesAsPersonal: 'You are no longer in the household. What you typed will be saved as personal.',
  giveUp: 'Stop waiting',
  giveUpTitle: 'Take the shared records off this device?',
  giveUpText: 'Those that you added move to the list of records that were not sent.',
};

export const shareBooks = {
  title: 'Share your records',
  hint: 'Move personal records to the household',
  from: 'Choose the first month',
  text: 'Everyone in the household will see and be able to edit what is listed below. What you switch off stays personal, with its transactions. So do your cards, portfolio and savings goals.',
  bills: 'Templates and reminders',
  template: 'Template',
  reminder: 'Reminder',
  plans: 'Instalment plans',
  parts: '{{count}} instalments',
  withEarlierParts: 'With its earlier instalments',
  properties: 'Transactions of private properties',
  limits: 'Monthly limits',
  rows_one: '{{count}} transaction to share',
  rows_other: '{{count}} transactions to share',
  empty: 'There are no transactions to share. You can choose an earlier month.',
  share: 'Make shared',
  done: 'Records moved to the household.',
};

export const sync = {
  troubles: {
    offline: {
      title: 'Offline',
      text: 'Your records are on this device, and will sync when the connection returns.',
    },
    notDownloaded: {
      title: 'Not downloaded yet',
      text: 'The server cannot be reached. Your records will download when it can; until then the figures are incomplete.',
    },
    storage: {
      title: 'Sync has stopped',
      text: 'Incoming records could not be saved. Check the free space on this device.',
    },
    updateRequired: {
      title: 'Update needed',
      text: 'Update Evcek to keep syncing. What you add waits on this device.',
    },
    serverOutdated: {
      title: 'The server is not updated yet',
      text: 'What you add waits on this device, and is sent once the server is updated.',
    },
    accountFull: {
      title: 'Your account is full',
      text: 'New records are waiting on this device. To make room, create a backup and delete old records.',
    },
  },
  awaitingDownload:
    'Your records will appear here once downloaded. You can add transactions meanwhile.',
  waiting_one: '{{count}} record waiting',
  waiting_other: '{{count}} records waiting',
  retry: 'Sync now',
  progress: 'Syncing your records',
  rejoin: 'Rejoin your household',
  rejoinText: 'Your shared records are waiting to sync.',
};

export const news = {
  removed: {
    title: 'You are no longer in the household',
    text: 'You were removed, or left on another device. The shared records stay with the household and have left your totals. Your personal records are kept.',
  },
  closed: {
    title: 'Your household was closed',
    text: 'Its shared records have become your personal ones.',
  },
  owner: {
    title: "You are now the household's owner",
    text: 'Manage members and invites under More > Household.',
  },
  premiumEnded: {
    title: 'Premium has ended',
    text: 'You are on the free plan. Your templates and other records are kept.',
  },
  memberDeleted: '{{name}} deleted their account',
  someoneDeleted: 'A former member deleted their account',
  erasedTransactions_one: '{{count}} shared transaction that they added was erased.',
  erasedTransactions_other: '{{count}} shared transactions that they added were erased.',
  erasedHoldings_one: '{{count}} holding that they shared was erased.',
  erasedHoldings_other: '{{count}} holdings that they shared were erased.',
  whatStays: 'Shared bills, your payments, budgets and goals are kept.',
  dismiss: 'Got it',
};
