import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  /** The lite SDK: offline, the full SDK's writes never settle and its reads return nothing. */
  firestore: Firestore;
  functions: Functions;
}
