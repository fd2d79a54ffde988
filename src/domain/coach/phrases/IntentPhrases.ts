/** The phrases that suggest one intent, by strength, in the notation of `compilePhrase`. */
export interface IntentPhrases {
  /** Names a topic whose one answer covers every question about it. */
  topic?: readonly string[];
  /** Settles the intent even when the question also has the wording of another. */
  decisive?: readonly string[];
  /** A usual way to ask for this intent. */
  strong?: readonly string[];
  /** Enough when nothing stronger matches. */
  moderate?: readonly string[];
  /** A hint. */
  weak?: readonly string[];
}
