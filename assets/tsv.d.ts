declare module '*.tsv' {
  const moduleId: number;
  export default moduleId;
}
