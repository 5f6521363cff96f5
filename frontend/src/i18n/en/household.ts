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
  onHold:
    'The server was restored from a backup. Your shared records are waiting on this device. Rejoin with a new invite code to sync them.',
  giveUp: 'Stop waiting',
  giveUpTitle: 'Take the shared records off this device?',
  giveUpText: 'Those that you added move to the list of records that were not sent.',
};

export const shareBooks = {
  title: 'Share your records',
  hint: 'Move personal records to the household',
  from: 'Choose the first month',
  text: 'Everyone in the household will see and be able to edit all your personal transactions from this month on. Your portfolio and savings goals stay personal.',
  recurring: 'Templates and reminders',
  budgets: 'Budgets',
  count_one: '{{count}} record',
  count_other: '{{count}} records',
  empty: 'You have no personal transactions from this month on. You can choose an earlier one.',
  share: 'Make shared',
  done: 'Records moved to the household.',
};

export const sync = {
  offline: 'Offline',
  offlineText: 'Your records are on this device, and will sync when the connection returns.',
  storage: 'Sync has stopped',
  storageText: 'Incoming records could not be saved. Check the free space on this device.',
  waiting_one: '{{count}} record waiting',
  waiting_other: '{{count}} records waiting',
  retry: 'Sync now',
  progress: 'Syncing your records',
  rejoin: 'Rejoin your household',
  rejoinText: 'Your shared records are waiting to sync.',
};
