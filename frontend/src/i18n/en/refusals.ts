import { MAX_MEMBERS, SESSION_IDLE_DAYS } from '@evcek/core';

/** The words for each code that the server can send. */
export const refusals = {
  serverFault: 'The server ran into a problem. Try again shortly.',
  serverPaused: 'The server is down for maintenance. Try again later.',
  updateRequired:
    'Your records were changed by a newer version of Evcek. Update the app; your changes wait on this device until then.',
  serverOutdated:
    'The server has not been updated to this version yet. Your changes wait on this device, and will be sent once it is.',
  accountFull:
    'Your account has no room left on the server. Your changes wait on this device. To make room, create a backup and delete old records.',
  badRequest: 'The details were not accepted. Check them and try again.',
  tooLarge: 'That is too much to send. Shorten it and try again.',
  unauthorised: 'Your session has ended. Sign in again.',
  sessionLapsed: `Your session ended after ${SESSION_IDLE_DAYS} days without use. Your records are still on this device; sign in again.`,
  accountDeleted: 'This account has been deleted.',
  forbidden: 'You are not allowed to do this.',
  notFound: 'The server has no such record.',
  wrongCode: 'The code is wrong. Enter the latest one from your e-mail.',
  codeExpired: 'The code has expired. Ask for a new one.',
  tooManyCodes: 'You have asked for too many codes. Try again in 15 minutes.',
  tooManyTries: 'There have been too many wrong tries. Try a new code shortly.',
  mailUnavailable: 'The e-mail could not be sent. Try again shortly.',
  addressRefused: 'This address does not accept e-mail. Check it, or use another address.',
  premiumRequired: 'This feature needs Premium.',
  receiptRefused: 'The purchase could not be verified. Try restoring purchases later.',
  receiptUsed: 'This purchase belongs to another Evcek account. Sign in with that account.',
  questionLimit: "You have used today's 3 questions. You can ask again tomorrow.",
  modelLimit: "You have reached today's limit of 100 questions. You can ask again tomorrow.",
  consentRequired: 'Your question can be sent only once you agree to it.',
  assistantUnavailable: 'Assistant unavailable, try again.',
  inviteUnknown: 'The invite code was not found. Check the code.',
  inviteExpired: 'The invite code has expired. Ask for a new one.',
  noHousehold: 'You are no longer in a household.',
  alreadyInHousehold: 'You are already in a household. Leave it first.',
  householdFull: `This household is full. A household holds up to ${MAX_MEMBERS} people; ask its owner to make room.`,
  householdChanged: "The household's records have just changed on another device. Try again.",
  householdHasMembers: 'The household has other members. Remove them first.',
};
