export const claimForm = {};
