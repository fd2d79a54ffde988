/** The phrases that suggest one intent, by strength, in the notation of `compilePhrase`. */
export interface IntentPhrases {
  /** Settles the intent even when the question also names another topic. */
  decisive?: readonly string[];
  /** A usual way to ask for this intent. */
  strong?: readonly string[];
  /** Enough when nothing stronger matches. */
  moderate?: readonly string[];
  /** A hint. */
  weak?: readonly string[];
}
