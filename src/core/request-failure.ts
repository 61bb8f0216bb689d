/** Why a request to a callable function produced no usable response. */
export type RequestFailure = 'timeout' | 'unavailable' | 'unauthenticated' | 'invalid-request' | 'unreadable';
