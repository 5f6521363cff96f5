/** Whoever runs the server that this build talks to. The legal pages name them. */
export const operator = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  contact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
};
