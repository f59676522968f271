declare module '*.png' {
  /** Metro's number for a bundled picture. */
  const asset: number;
  export default asset;
}
