declare module 'vt-pbf' {
  const vtPbf: { fromVectorTileJs(tile: { layers: Record<string, object> }): Uint8Array };
  export default vtPbf;
}
