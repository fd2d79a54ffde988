/** Ends a subscription or cancels a timer. */
export type Unsubscribe = () => void;
