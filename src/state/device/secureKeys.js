export const getTokenKey = (userId) => `token.${userId}`;
export const getPinKey = (userId) => `pin.${userId}`;
export const getRevocationKey = (revocationId) => `revocation.${revocationId}`;
