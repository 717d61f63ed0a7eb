// Metro resolves an asset import to the asset's numeric module ID.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
