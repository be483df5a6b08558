/** The most places that one user can have in a session. */
export const MAX_QTY = 10;
