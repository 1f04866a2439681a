declare module '*.png' {
  const assetId: number;
  export default assetId;
}
