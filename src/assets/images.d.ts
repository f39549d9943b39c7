declare module '*.jpg' {
  /** The identifier that the bundler registers for the image. */
  const assetId: number;
  export default assetId;
}
