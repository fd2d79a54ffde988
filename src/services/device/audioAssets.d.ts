declare module '*.wav' {
  /** The asset id that Metro assigns. */
  const assetId: number;
  export default assetId;
}
