/** The part of a callable's request that identifies the caller. */
interface PaidRequest {
  auth?: { uid: string };
  /** Its `proof` field holds the caller's purchase proof, or null. */
  data: unknown;
}

interface Subscriber {
  subscriptionId: string;
}

/** Protects the callables that only subscribers may use. */
export interface SubscriberGuard {
  /**
   * Rejects with the HttpsError code `permission-denied` unless the caller's account or proof has
   * an active subscription, and with `unavailable` when the store cannot be reached.
   */
  requireSubscriber(request: PaidRequest): Promise<Subscriber>;
  /** Counts one coach question. Rejects with `resource-exhausted` after `limit` in a UTC day. */
  consumeDailyQuota(subscriber: Subscriber, limit: number): Promise<void>;
}
