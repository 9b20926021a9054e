/** Offered first in `Sec-WebSocket-Protocol`; the bearer token is offered second. */
export const TOKEN_SUBPROTOCOL = 'bearer';
