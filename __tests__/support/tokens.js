/** Returns the user ID in the custom token of a sign-in function's result. */
export function getTokenUserId({ token }) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}
