/** A placeholder. The release check refuses to pass until it is the makers' real address. */
export const FEEDBACK_ADDRESS = 'feedback@example.com';
